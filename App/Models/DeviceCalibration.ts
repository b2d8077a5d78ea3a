import type {CalibrationMethod} from '../../core/contracts/enums';

export interface DeviceCalibration {
  id: string;
  accountScope: string;
  offsetDb: number;
  method: CalibrationMethod;
  deviceModel: string;
  updatedAt: number;
}
