import {openRecording} from '../../../App/Services/Audio/RecordingReader';
import {findRecordedRanges} from '../../../App/Services/Audio/WavExport';
import {getLevelSeries} from '../../../App/Services/Storage/SessionRepository';
import {setNote, startNight} from '../../../App/Stores/Measurement/Actions';
import {setForeground} from '../../../App/Stores/Runtime/Actions';
import {encodeSeconds, decodeLevelSeries} from '../../../core/acoustics/levelSeries';
import {createMeter} from '../../../core/acoustics/meter';
import {createFootstepGenerator, FULL_SCALE_DB, readSamples} from '../../../dev/sound/generators';
import {beginMeasurement, endMeasurement, readSessions, waitForMeasurementStatus} from '../../support/measurement';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';

const NIGHT_STARTED_AT = Date.UTC(2027, 2, 28, 0, 59, 48);

async function startNightApp(durationSec, audioMode = 'off') {
  const app = await startTestApp();
  jest.spyOn(Date, 'now').mockReturnValue(NIGHT_STARTED_AT);
  await beginMeasurement(app, startNight({endsAt: NIGHT_STARTED_AT + durationSec * 1000, audioMode}));
  return {...app, microphone: app.services.audioCapture};
}

/** The clocks go forward at `changedAt`. */
function mockTimeZone(changedAt) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    return this.getTime() < changedAt ? 0 : -60;
  });
}

beforeEach(() => mockTimeZone(Infinity));
afterEach(() => jest.restoreAllMocks());

it('chains sessions at a daylight-saving change without losing a sample, and ends on time', async () => {
  mockTimeZone(Date.UTC(2027, 2, 28, 1));
  const app = await startNightApp(60);
  const samples = readSamples(createFootstepGenerator(), 62 * 48_000);
  const expectedSeconds = [];
  createMeter(
    {sampleRateHz: 48_000, fullScaleDb: FULL_SCALE_DB, offsetDb: 0},
    {onSecond: second => expectedSeconds.push(second)},
  ).process(samples);

  for (let offset = 0; offset < samples.length; offset += 35_777)
    app.microphone.emitSamples(samples.slice(offset, offset + 35_777));
  await waitForMeasurementStatus(app, 'idle');

  const [first, second] = await readSessions(app);
  expect(first).toMatchObject({durationSec: 12, utcOffsetMinutes: 0, endReason: 'continued'});
  expect(second).toMatchObject({
    startedAt: first.endedAt,
    durationSec: 48,
    utcOffsetMinutes: 60,
    endReason: 'scheduled_end',
    nightId: first.nightId,
  });
  const {database} = await app.getStorage();
  expect(await getLevelSeries(database, first.id)).toEqual(
    decodeLevelSeries(encodeSeconds(expectedSeconds.slice(0, 12))),
  );
  expect(await getLevelSeries(database, second.id)).toEqual(
    decodeLevelSeries(encodeSeconds(expectedSeconds.slice(12, 60))),
  );
  expect(app.navigation.navigate.mock.calls).toEqual([['NightSummary', {nightId: first.nightId}]]);
});

it('starts a new session once a call has released the microphone', async () => {
  const app = await startNightApp(3600);
  await app.microphone.emitTone({durationSec: 6});
  app.microphone.isBusy = true;
  app.microphone.emitInterruption();
  await waitForMeasurementStatus(app, 'resuming');
  app.dispatch(setForeground(true));
  await waitUntil(async () => (await readSessions(app)).length === 1);
  expect(app.services.backgroundTask.notification).not.toBeNull();

  app.microphone.isBusy = false;
  Date.now.mockReturnValue(NIGHT_STARTED_AT + 300_000);
  await app.waitForState(() => app.dispatch(setForeground(true)) && app.microphone.isCapturing);
  await app.microphone.emitTone({durationSec: 7});
  const [first, second] = await endMeasurement(app);
  expect(first).toMatchObject({durationSec: 6, endReason: 'interruption'});
  expect(second).toMatchObject({startedAt: NIGHT_STARTED_AT + 300_000, durationSec: 7, nightId: first.nightId});
});

it('records only an event and its margins in events mode', async () => {
  const app = await startNightApp(3600, 'events');
  await app.microphone.emitTone({levelDb: 30, durationSec: 50, chunkDurationSec: 1});
  await app.microphone.emitTone({levelDb: 60, durationSec: 2.2});
  await app.microphone.emitTone({levelDb: 30, durationSec: 30, chunkDurationSec: 1});
  const [session] = await endMeasurement(app);
  const {ranges} = await findRecordedRanges(await openRecording(await app.getStorage(), session.recordingId));
  expect(ranges).toMatchObject([{startSec: 45, endSec: 58}]);
});

it("continues an event's margin in the next session's recording", async () => {
  mockTimeZone(Date.UTC(2027, 2, 28, 1));
  const app = await startNightApp(3600, 'events');
  await app.microphone.emitTone({levelDb: 60, durationSec: 10.2});
  await app.microphone.emitTone({levelDb: 30, durationSec: 10, chunkDurationSec: 1});
  const [, session] = await endMeasurement(app);
  const {ranges} = await findRecordedRanges(await openRecording(await app.getStorage(), session.recordingId));
  expect(ranges).toMatchObject([{startSec: 0, endSec: 4}]);
});

it("begins an event's margin in the previous session's recording", async () => {
  mockTimeZone(Date.UTC(2027, 2, 28, 1));
  const app = await startNightApp(3600, 'events');
  await app.microphone.emitTone({levelDb: 30, durationSec: 14, chunkDurationSec: 1});
  await app.microphone.emitTone({levelDb: 60, durationSec: 6});
  const [session] = await endMeasurement(app);
  const {ranges} = await findRecordedRanges(await openRecording(await app.getStorage(), session.recordingId));
  expect(ranges).toMatchObject([{startSec: 9, endSec: 12}]);
});

it('remembers an unopened night across a restart', async () => {
  const app = await startNightApp(60);
  app.dispatch(setForeground(false));
  await app.microphone.emitTone({durationSec: 60, chunkDurationSec: 1});
  await waitForMeasurementStatus(app, 'idle');
  expect(app.navigation.navigate).not.toHaveBeenCalled();
  const [{nightId}] = await readSessions(app);
  await app.waitForState(() => app.services.keyValueStorage.items.get('persist:settings').includes(nightId));

  const restartedApp = await startTestApp({services: app.services.restartProcess()});
  expect(restartedApp.getState().settings.unseenNight).toEqual({nightId, accountScope: 'guest'});
});

it('refuses a night longer than 12 h', async () => {
  const app = await startTestApp();
  app.dispatch(startNight({endsAt: Date.now() + 12 * 3_600_000 + 60_000, audioMode: 'off'}));
  await waitForMeasurementStatus(app, 'idle');
  expect(app.toastMessages).toEqual([expect.stringContaining('more than 12 hours')]);
  expect(app.services.audioCapture.startCount).toBe(0);
});

it('starts its session at the first sound, since muted seconds would become the background', async () => {
  const app = await startNightApp(3600, 'events');
  app.microphone.emitSamples(new Int16Array(6 * 48_000));
  await app.microphone.emitTone({levelDb: 33, durationSec: 8, chunkDurationSec: 1});
  expect(await endMeasurement(app)).toMatchObject([
    {startedAt: NIGHT_STARTED_AT + 6000, durationSec: 8, minDb: expect.closeTo(33, -0.5), recordingId: null},
  ]);
});

it('saves a note that is typed while the night waits for the microphone', async () => {
  const app = await startNightApp(3600);
  await app.microphone.emitTone({durationSec: 5});
  app.microphone.emitInterruption();
  await waitUntil(async () => (await readSessions(app)).length === 1);
  app.dispatch(setNote('Woken at three'));
  expect(await endMeasurement(app)).toMatchObject([{note: 'Woken at three'}]);
});
