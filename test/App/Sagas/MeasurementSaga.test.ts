import {findRecordedRanges} from '../../../App/Services/Audio/WavExport';
import {openRecording} from '../../../App/Services/Audio/RecordingReader';
import {getLevelSeries} from '../../../App/Services/Storage/SessionRepository';
import {changeCalibration} from '../../../App/Stores/Calibration/Actions';
import {
  retrySave,
  setNote,
  setSpectrumVisible,
  startMeasurement,
  stopMeasurement,
} from '../../../App/Stores/Measurement/Actions';
import {
  selectHasCheckpointFailed,
  selectLocationStatus,
  selectNote,
  selectReading,
  selectRecordingStatus,
  selectSpectrumDb,
} from '../../../App/Stores/Measurement/Selectors';
import {requestPermission} from '../../../App/Stores/Permissions/Actions';
import {setForeground} from '../../../App/Stores/Runtime/Actions';
import {setNoteEditorStatus} from '../../../App/Stores/SessionDetail/Actions';
import {beginMeasurement, endMeasurement, readSessions, waitForMeasurementStatus} from '../../support/measurement';
import {startTestApp} from '../../support/startTestApp';
import {crashAtEveryWrite} from '../../support/storage';

const RECORDING_SETTINGS = {isAudioRecordingEnabled: true};

async function startMeasuringApp(settings?) {
  const app = await startTestApp({settings});
  await beginMeasurement(app);
  return {...app, microphone: app.services.audioCapture};
}

const listAudioPaths = app => app.services.fileSystem.listFilePaths().filter(path => path.includes('/audio/'));

const readRecordedRanges = async (app, session) =>
  (await findRecordedRanges(await openRecording(await app.getStorage(), session.recordingId))).ranges;

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.useRealTimers());

describe('start and stop', () => {
  it('saves one session with its samples and note, however often Start and Stop are requested', async () => {
    const app = await startTestApp();
    app.dispatch(startMeasurement());
    await beginMeasurement(app);
    await app.services.audioCapture.emitTone({levelDb: 60, durationSec: 12.5});
    app.dispatch(setNote(' <b>층간소음</b> 😴 '));
    app.dispatch(stopMeasurement());
    const sessions = await endMeasurement(app);

    expect(sessions).toMatchObject([
      {
        durationSec: 12,
        avgLeqDb: 60,
        band: 'loud',
        peakCount: 12,
        endReason: 'user',
        note: '<b>층간소음</b> 😴',
        recordingId: null,
      },
    ]);
    expect([...(await getLevelSeries((await app.getStorage()).database, sessions[0].id)).laeq]).toEqual(
      Array(12).fill(600),
    );
    expect(app.navigation.navigate.mock.calls).toEqual([['SessionDetail', {sessionId: sessions[0].id}]]);
    expect(app.services.audioCapture).toMatchObject({startCount: 1, isCapturing: false});
    expect(app.services.backgroundTask.notification).toBeNull();
  });

  it('includes a peak in the unfinished last second in maxDb', async () => {
    const app = await startMeasuringApp();
    await app.microphone.emitTone({levelDb: 50, durationSec: 6});
    await app.microphone.emitTone({levelDb: 80, durationSec: 0.9});
    expect(await endMeasurement(app)).toMatchObject([{durationSec: 6, avgLeqDb: 50, maxDb: 80}]);
  });

  it('discards a session under 5 s with its audio, and keeps the note', async () => {
    const app = await startMeasuringApp(RECORDING_SETTINGS);
    app.dispatch(setNote('Drilling'));
    await app.microphone.emitTone({durationSec: 4.9});
    expect(await endMeasurement(app)).toEqual([]);
    expect(app.toastMessages).toEqual([expect.stringContaining('at least 5 seconds')]);
    expect(listAudioPaths(app)).toEqual([]);
    expect(selectNote(app.getState())).toBe('Drilling');
  });

  it('releases the microphone when Stop arrives while it is opening', async () => {
    const app = await startTestApp();
    app.dispatch(startMeasurement());
    expect(await endMeasurement(app)).toEqual([]);
    expect(app.services.audioCapture.isCapturing).toBe(false);
  });

  it('stops at exactly 4 h', async () => {
    const app = await startMeasuringApp();
    await app.microphone.emitTone({durationSec: 14_500, chunkDurationSec: 7.3});
    await waitForMeasurementStatus(app, 'idle');
    expect(await readSessions(app)).toMatchObject([{durationSec: 14_400, avgLeqDb: 60, endReason: 'max_duration'}]);
    expect(app.toastMessages).toEqual([expect.stringContaining('4-hour maximum')]);
  }, 180_000);

  it('saves the first 500 characters of a longer note and leaves the text in the field', async () => {
    const app = await startMeasuringApp();
    app.dispatch(setNote('😴'.repeat(501)));
    await app.microphone.emitTone({durationSec: 5});
    expect(await endMeasurement(app)).toMatchObject([{note: '😴'.repeat(500)}]);
    expect(selectNote(app.getState())).toBe('😴'.repeat(501));
  });

  it('keeps the offset that a session started with', async () => {
    const app = await startTestApp();
    app.dispatch(changeCalibration({offsetDb: 3, method: 'manual'}));
    await beginMeasurement(app);
    app.dispatch(changeCalibration({offsetDb: -10, method: 'manual'}));
    await app.services.audioCapture.emitTone({levelDb: 60, durationSec: 5});
    expect(await endMeasurement(app)).toMatchObject([{avgLeqDb: 63, offsetDb: 3, calibrationMethod: 'manual'}]);
  });
});

describe('microphone faults', () => {
  it.each([
    ['refuses to start', microphone => (microphone.isBusy = true)],
    ['is interrupted before any audio', microphone => (microphone.start = async listener => listener.onInterruption())],
  ])('reports a busy microphone when capture %s', async (_description, injectFault) => {
    const app = await startTestApp();
    injectFault(app.services.audioCapture);
    app.dispatch(startMeasurement());
    await waitForMeasurementStatus(app, 'idle');
    expect(app.getState().runtime.toast.message).toBe('Microphone in use by another app');
    expect(app.services.backgroundTask.notification).toBeNull();
  });

  it('saves levels and audio when a call interrupts', async () => {
    const app = await startMeasuringApp(RECORDING_SETTINGS);
    await app.microphone.emitTone({durationSec: 8});
    app.microphone.emitInterruption();
    await waitForMeasurementStatus(app, 'idle');
    const [session] = await readSessions(app);
    expect(session).toMatchObject({durationSec: 8, endReason: 'interruption'});
    expect(await readRecordedRanges(app, session)).toMatchObject([{startSec: 0, endSec: 8}]);
  });

  it('does not replace a Session Detail whose note is being edited', async () => {
    const app = await startMeasuringApp();
    await app.microphone.emitTone({durationSec: 5});
    app.dispatch(setNoteEditorStatus('open'));
    app.microphone.emitInterruption();
    await waitForMeasurementStatus(app, 'idle');
    expect(await readSessions(app)).toHaveLength(1);
    expect(app.navigation.navigate).not.toHaveBeenCalled();
  });

  it('keeps zeros that sound follows, and ends after ten trailing seconds of them', async () => {
    const app = await startMeasuringApp();
    await app.microphone.emitSilence(2);
    await app.microphone.emitTone({durationSec: 6});
    await app.microphone.emitSilence(10);
    await waitForMeasurementStatus(app, 'idle');
    expect(await readSessions(app)).toMatchObject([{durationSec: 8, endReason: 'interruption'}]);
  });

  it('saves nothing from a muted microphone', async () => {
    const app = await startMeasuringApp(RECORDING_SETTINGS);
    await app.microphone.emitSilence(7);
    expect(await endMeasurement(app)).toEqual([]);
    expect(app.toastMessages).toEqual(['No sound is reaching the microphone']);
    expect(listAudioPaths(app)).toEqual([]);
  });

  it('ends after ten seconds without a chunk', async () => {
    const app = await startTestApp();
    jest.useFakeTimers({doNotFake: ['setTimeout', 'setImmediate', 'nextTick', 'queueMicrotask', 'Date']});
    await beginMeasurement(app);
    await app.services.audioCapture.emitTone({durationSec: 6});
    jest.advanceTimersByTime(9000);
    expect(app.services.audioCapture.isCapturing).toBe(true);
    jest.advanceTimersByTime(1000);
    await waitForMeasurementStatus(app, 'idle');
    expect(await readSessions(app)).toMatchObject([{durationSec: 6, endReason: 'interruption'}]);
  });

  it('measures, and says so, when the background task is refused', async () => {
    const app = await startTestApp();
    app.services.backgroundTask.start = () => Promise.reject(new Error('Service refused'));
    await beginMeasurement(app);
    expect(app.toastMessages).toEqual([expect.stringContaining('Keep NoiseDocket open')]);
  });
});

describe('storage faults', () => {
  it('holds every second while the disk is full and saves them on retry', async () => {
    const app = await startMeasuringApp();
    await app.microphone.emitTone({levelDb: 60, durationSec: 6});
    app.services.faults.isDiskFull = true;
    await app.microphone.emitTone({levelDb: 60, durationSec: 11});
    await app.waitForState(selectHasCheckpointFailed);
    app.dispatch(stopMeasurement());
    await waitForMeasurementStatus(app, 'unsaved');

    app.services.faults.isDiskFull = false;
    app.dispatch(retrySave());
    await waitForMeasurementStatus(app, 'idle');
    const [session] = await readSessions(app);
    expect([...(await getLevelSeries((await app.getStorage()).database, session.id)).laeq]).toEqual(
      Array(17).fill(600),
    );
  });

  it('stops recording below 200 MB and goes on measuring', async () => {
    const app = await startMeasuringApp(RECORDING_SETTINGS);
    await app.microphone.emitTone({durationSec: 7});
    app.services.fileSystem.freeBytes = 199e6;
    await app.microphone.emitTone({durationSec: 13});
    expect(selectRecordingStatus(app.getState())).toBe('low_storage');
    const [session] = await endMeasurement(app);
    expect(session.durationSec).toBe(20);
    expect(await readRecordedRanges(app, session)).toMatchObject([{startSec: 0, endSec: 5}]);
  });

  it('removes an audio file without a key at launch', async () => {
    const {services, getStorage} = await startTestApp();
    const audioDirectory = `${(await getStorage()).directory}/audio`;
    await services.fileSystem.createDirectory(audioDirectory);
    await services.fileSystem.writeBytes(`${audioDirectory}/orphan.nda`, Uint8Array.of(1));
    expect(listAudioPaths({services})).toHaveLength(1);
    const app = await startTestApp({services: services.restartProcess()});
    await app.waitForState(() => listAudioPaths(app).length === 0);
  });

  it('loses at most 6 s of levels and audio in a crash at any write', async () => {
    const crashCount = await crashAtEveryWrite({
      prepare: async services => ({app: await startTestApp({services, settings: RECORDING_SETTINGS}), emittedSec: 0}),
      async run(context, services) {
        await beginMeasurement(context.app);
        while (context.emittedSec < 13 && !services.faults.isKilled) {
          context.emittedSec += 1;
          await services.audioCapture.emitTone({durationSec: 1});
        }
        if (services.faults.isKilled) return;
        context.app.dispatch(stopMeasurement());
        await context.app.waitForState(state => services.faults.isKilled || state.measurement.status === 'idle');
      },
      async verify(services, {emittedSec}) {
        const app = await startTestApp({services});
        const sessions = await readSessions(app);
        expect(sessions.length).toBeLessThanOrEqual(1);
        expect(sessions[0]?.durationSec ?? 0).toBeGreaterThanOrEqual(emittedSec - 6);
        const [range] = sessions[0]?.recordingId ? await readRecordedRanges(app, sessions[0]) : [];
        expect(range?.endSec ?? 0).toBeGreaterThanOrEqual(emittedSec - 6);
        await app.waitForState(() => listAudioPaths(app).length === (range ? 1 : 0));
        for (const {id, durationSec} of sessions) {
          expect([...(await getLevelSeries((await app.getStorage()).database, id)).laeq]).toEqual(
            Array(durationSec).fill(600),
          );
        }
      },
    });
    expect(crashCount).toBeGreaterThan(15);
  });
});

describe('location', () => {
  it('adds the cell when permission is granted during the measurement', async () => {
    const app = await startMeasuringApp();
    app.services.location.position = {lat: 37.56965, lon: 126.9779, accuracyM: 20};
    app.dispatch(requestPermission('location'));
    await app.microphone.emitTone({durationSec: 5});
    expect(await endMeasurement(app)).toMatchObject([{lat: 37.56965, cellId: '41744:111826'}]);
  });

  it.each([
    ['never arrives', null, 'locating'],
    ['is too coarse', {lat: 37.5, lon: 127, accuracyM: 2000}, 'unavailable'],
  ])('saves without a location when the fix %s', async (_description, position, expectedStatus) => {
    const app = await startMeasuringApp();
    app.services.location.position = position;
    app.dispatch(requestPermission('location'));
    await app.microphone.emitTone({durationSec: 5});
    expect(selectLocationStatus(app.getState())).toBe(expectedStatus);
    expect(await endMeasurement(app)).toMatchObject([{durationSec: 5, cellId: null}]);
  });
});

describe('live values', () => {
  it('does not change the store in the background, and catches up afterwards', async () => {
    const app = await startMeasuringApp();
    app.dispatch(setSpectrumVisible(true));
    app.dispatch(setForeground(false));
    const backgroundState = app.getState();
    await app.microphone.emitTone({durationSec: 70, chunkDurationSec: 1});
    expect(app.getState()).toEqual(backgroundState);

    app.dispatch(setForeground(true));
    await app.microphone.emitTone({durationSec: 0.1});
    expect(selectReading(app.getState())).toMatchObject({elapsedSec: 70, recentLevels: Array(60).fill(600)});
  });

  it('computes the spectrum only while it is visible', async () => {
    const app = await startMeasuringApp();
    await app.microphone.emitTone({durationSec: 1});
    expect(selectSpectrumDb(app.getState())).toBeNull();
    app.dispatch(setSpectrumVisible(true));
    await app.microphone.emitTone({levelDb: 70, frequencyHz: 1000, durationSec: 1});
    expect(selectSpectrumDb(app.getState())[5]).toBeCloseTo(70, 0);
  });
});
