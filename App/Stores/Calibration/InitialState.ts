import {NO_CALIBRATION, type CalibrationSetting} from '../../Models/DeviceCalibration';

export const COMPARISON_DURATION_SEC = 10;

/** The wizard's measurement beside the reference meter, taken without an offset. */
export type Comparison =
  | {status: 'idle'}
  | {status: 'measuring'; levelDb: number | null; progress: number}
  | {status: 'complete'; measuredDb: number; isSteady: boolean}
  | {status: 'failed'; cause: 'permission' | 'busy' | 'interrupted' | 'too_quiet' | 'clipped'};

interface CalibrationState {
  setting: CalibrationSetting;
  comparison: Comparison;
}

export const initialCalibrationState: CalibrationState = {
  setting: NO_CALIBRATION,
  comparison: {status: 'idle'},
};
