import {changeCalibration, startComparison} from '../../../App/Stores/Calibration/Actions';
import {selectCalibration, selectComparison} from '../../../App/Stores/Calibration/Selectors';
import {setAccountScope} from '../../../App/Stores/Runtime/Actions';
import {startTestApp} from '../../support/startTestApp';

it("starts a new scope from the guest's calibration, and then keeps the two apart", async () => {
  const app = await startTestApp();
  for (const [offsetDb, nextScope] of [
    [3, 'a'.repeat(64)],
    [-5, 'guest'],
  ]) {
    app.dispatch(changeCalibration({offsetDb, method: 'manual'}));
    await (await app.getStorage()).database.query('SELECT 1');
    app.dispatch(setAccountScope(nextScope));
    expect(await app.waitForState(state => selectCalibration(state).offsetDb)).toBe(3);
  }
});

it('refuses a comparison with a sound near the noise floor, and releases the microphone', async () => {
  const app = await startTestApp();
  app.dispatch(startComparison());
  await app.waitForState(state => selectComparison(state).status === 'measuring');
  await app.services.audioCapture.emitTone({levelDb: 33, durationSec: 10, chunkDurationSec: 1});
  expect(await app.waitForState(state => selectComparison(state).cause)).toBe('too_quiet');
  expect(app.services.audioCapture.isCapturing).toBe(false);
});
