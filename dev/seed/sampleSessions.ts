import {getUtcOffsetMinutes} from '../../App/Helpers/Formatting';
import {EMPTY_DESCRIPTION, type NewDiaryEntry} from '../../App/Models/DiaryEntry';
import type {Session} from '../../App/Models/Session';
import {createRecorder} from '../../App/Services/Audio/Recorder';
import {CAPTURE_SAMPLE_RATE_HZ} from '../../App/Services/AudioCaptureService';
import {insertDiaryEntry} from '../../App/Services/Storage/DiaryRepository';
import {finaliseRecording} from '../../App/Services/Storage/RecordingRepository';
import type {ScopeStorage} from '../../App/Services/Storage/ScopeStorage';
import {insertSession, type NewSession} from '../../App/Services/Storage/SessionRepository';
import {encodeSeconds} from '../../core/acoustics/levelSeries';
import {createMeter, type MeterSecond} from '../../core/acoustics/meter';
import {createLevelAccumulator, roundLevel} from '../../core/acoustics/statistics';
import {createFootstepGenerator, createToneGenerator, FULL_SCALE_DB, readSamples} from '../sound/generators';
import {createRandom} from '../sound/random';

const SAMPLE_DEVICE_MODEL = 'Sample data (simulated)';

interface SampleLevels {
  /** LAeq. */
  levelDb: number;
  /** LAFmax minus LAeq. */
  crestDb?: number;
  /** LCeq minus LAeq. */
  bassDb?: number;
  /** Each second differs from `levelDb` by up to this much. */
  variationDb?: number;
}

export interface SampleEvent extends SampleLevels {
  startSec: number;
  durationSec: number;
  diaryEntry?: Partial<NewDiaryEntry>;
}

/** The levels are those of the background. Without `startedAt`, the session ends now. */
export interface SampleSession extends Partial<NewSession>, Partial<SampleLevels> {
  events?: SampleEvent[];
  /** Measures and records this sound, in place of `events`. */
  recordedSound?: 'tone' | 'footsteps';
}

function createSeconds(durationSec: number, background: SampleLevels, events: SampleEvent[]): MeterSecond[] {
  const getRandom = createRandom(durationSec + events.length);
  const levelsBySecond = new Array<SampleLevels>(durationSec).fill(background);
  for (const event of events) levelsBySecond.fill(event, event.startSec, event.startSec + event.durationSec);
  return levelsBySecond.map(({levelDb, crestDb = 0, bassDb = 0, variationDb = 0}) => {
    const laeqDb = roundLevel(levelDb + variationDb * (getRandom() - getRandom()));
    const [lafmaxDb, lceqDb] = [roundLevel(laeqDb + crestDb), roundLevel(laeqDb + bassDb)];
    return {laeqDb, lafmaxDb, lafminDb: laeqDb, lceqDb, isClipped: false, isAllZero: false};
  });
}

async function recordSound(storage: ScopeStorage, id: string, durationSec: number, generateSample: () => number) {
  const seconds: MeterSecond[] = [];
  const meter = createMeter(
    {sampleRateHz: CAPTURE_SAMPLE_RATE_HZ, fullScaleDb: FULL_SCALE_DB, offsetDb: 0},
    {onReading: () => undefined, onSecond: second => seconds.push(second)},
  );
  const recorder = createRecorder(storage, id, {mode: 'continuous', onStop: () => undefined});
  while (seconds.length < durationSec) {
    const samples = readSamples(generateSample, CAPTURE_SAMPLE_RATE_HZ);
    meter.process(samples);
    recorder.write(samples);
  }
  await recorder.finish();
  return {seconds, recording: await finaliseRecording(storage, id)};
}

async function insertEventEntries(storage: ScopeStorage, session: Session, events: SampleEvent[]) {
  for (const {startSec, durationSec, diaryEntry} of events.filter(event => event.diaryEntry)) {
    await insertDiaryEntry(storage, {
      kind: 'event',
      sessionId: session.id,
      startedAt: session.startedAt + startSec * 1000,
      endedAt: session.startedAt + (startSec + durationSec) * 1000,
      utcOffsetMinutes: session.utcOffsetMinutes,
      ...EMPTY_DESCRIPTION,
      ...diaryEntry,
    });
  }
}

async function insertSampleSession(storage: ScopeStorage, sample: SampleSession): Promise<Session> {
  const {levelDb = 45, crestDb, bassDb, variationDb, events = [], recordedSound, ...fields} = sample;
  const {id = storage.crypto.createUuid(), durationSec = 60, startedAt = Date.now() - durationSec * 1000} = fields;
  const generateSample = recordedSound === 'tone' ? createToneGenerator(levelDb) : createFootstepGenerator();
  const {seconds, recording} = recordedSound
    ? await recordSound(storage, id, durationSec, generateSample)
    : {seconds: createSeconds(durationSec, {levelDb, crestDb, bassDb, variationDb}, events), recording: null};
  const accumulator = createLevelAccumulator();
  seconds.forEach(accumulator.addSecond);

  const newSession: NewSession = {
    ...accumulator.getStatistics(),
    id,
    startedAt,
    endedAt: startedAt + durationSec * 1000,
    utcOffsetMinutes: getUtcOffsetMinutes(startedAt),
    offsetDb: 0,
    fullScaleDb: FULL_SCALE_DB,
    calibrationMethod: 'none',
    deviceModel: SAMPLE_DEVICE_MODEL,
    endReason: 'user',
    nightId: null,
    note: '',
    reportTag: false,
    lat: null,
    lon: null,
    cellId: null,
    recordingId: null,
    audioLocalPath: null,
    ...recording,
    ...fields,
  };
  const session = await storage.database.runTransaction(transaction =>
    insertSession(storage, transaction, newSession, encodeSeconds(seconds)),
  );
  await insertEventEntries(storage, session, events);
  return session;
}

/** Stores the sessions through the app's own repositories, with statistics computed from their levels. */
export async function insertSampleSessions(storage: ScopeStorage, samples: SampleSession[]): Promise<Session[]> {
  const sessions: Session[] = [];
  for (const sample of samples) sessions.push(await insertSampleSession(storage, sample));
  return sessions;
}

export async function hasSampleSessions({database}: ScopeStorage): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM sessions WHERE device_model = ? LIMIT 1', [SAMPLE_DEVICE_MODEL]);
  return rows.length > 0;
}
