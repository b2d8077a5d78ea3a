import {NO_CALIBRATION, type CalibrationSetting, type DeviceCalibration} from '../../Models/DeviceCalibration';
import type {ScopeManager} from './ScopeManager';
import {GUEST_SCOPE, type ScopeStorage} from './ScopeStorage';

/** A scope holds one calibration: that of this device. */
const CALIBRATION_ID = 'device';

async function readCalibration({database}: ScopeStorage): Promise<CalibrationSetting | undefined> {
  const [row] = await database.query<CalibrationSetting>(
    'SELECT offset_db AS offsetDb, method FROM device_calibration',
  );
  return row;
}

export async function saveCalibration(
  {database, accountScope}: ScopeStorage,
  {offsetDb, method, deviceModel, updatedAt}: Omit<DeviceCalibration, 'id' | 'accountScope'>,
) {
  const values = [CALIBRATION_ID, accountScope, offsetDb, method, deviceModel, updatedAt];
  await database.query('INSERT OR REPLACE INTO device_calibration VALUES (?, ?, ?, ?, ?, ?)', values);
}

/** A scope that was never calibrated uses the guest scope's calibration. */
export async function loadCalibration(storage: ScopeStorage, scopeManager: ScopeManager): Promise<CalibrationSetting> {
  const calibration = await readCalibration(storage);
  return calibration ?? (await readCalibration(await scopeManager.openScope(GUEST_SCOPE))) ?? NO_CALIBRATION;
}
