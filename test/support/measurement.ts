import {listSessions} from '../../App/Services/Storage/SessionQueries';
import {startMeasurement, stopMeasurement} from '../../App/Stores/Measurement/Actions';
import {selectMeasurementStatus} from '../../App/Stores/Measurement/Selectors';

export const waitForMeasurementStatus = (app, status) =>
  app.waitForState(state => selectMeasurementStatus(state) === status);

export async function beginMeasurement(app, action = startMeasurement()) {
  app.dispatch(action);
  await waitForMeasurementStatus(app, 'measuring');
}

/** Oldest first. */
export const readSessions = async app => (await listSessions((await app.getStorage()).database)).reverse();

/** Returns every stored session. */
export async function endMeasurement(app) {
  app.dispatch(stopMeasurement());
  await waitForMeasurementStatus(app, 'idle');
  return readSessions(app);
}
