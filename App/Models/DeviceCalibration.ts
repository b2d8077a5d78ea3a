import type {CalibrationMethod} from '../../core/contracts/enums';

export interface DeviceCalibration {
  id: string;
  accountScope: string;
  offsetDb: number;
  method: CalibrationMethod;
  deviceModel: string;
  updatedAt: number;
}

export type CalibrationSetting = Pick<DeviceCalibration, 'offsetDb' | 'method'>;

export const NO_CALIBRATION: CalibrationSetting = {offsetDb: 0, method: 'none'};
