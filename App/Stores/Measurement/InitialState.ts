import type {CalibrationSetting} from '../../Models/DeviceCalibration';
import type {LiveReading, NightPlan} from '../../Models/Measurement';

/** `resuming`: a night waits for the microphone after an interruption. `unsaved`: a save failed and can be repeated. */
export type MeasurementStatus = 'idle' | 'starting' | 'measuring' | 'resuming' | 'saving' | 'unsaved';

export const CAPTURING_STATUSES: readonly MeasurementStatus[] = ['starting', 'measuring', 'resuming'];

export type RecordingStatus = 'off' | 'recording' | 'low_storage' | 'write_failed';
export type LocationStatus = 'idle' | 'locating' | 'found' | 'unavailable';

interface MeasurementState {
  status: MeasurementStatus;
  /** The scope that the running measurement writes to. */
  accountScope: string | null;
  calibration: CalibrationSetting | null;
  night: NightPlan | null;
  reading: LiveReading | null;
  recordingStatus: RecordingStatus;
  locationStatus: LocationStatus;
  hasCheckpointFailed: boolean;
  isSpectrumVisible: boolean;
  spectrumDb: readonly number[] | null;
  note: string;
  shouldShare: boolean;
}

export const initialMeasurementState: MeasurementState = {
  status: 'idle',
  accountScope: null,
  calibration: null,
  night: null,
  reading: null,
  recordingStatus: 'off',
  locationStatus: 'idle',
  hasCheckpointFailed: false,
  isSpectrumVisible: false,
  spectrumDb: null,
  note: '',
  shouldShare: false,
};
