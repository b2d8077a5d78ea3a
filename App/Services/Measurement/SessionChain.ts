import {BAND_RANGES} from '../../../core/acoustics/bands';
import {createEventDetector} from '../../../core/acoustics/events';
import {createMeter, type MeterSecond} from '../../../core/acoustics/meter';
import {EVENT_MARGIN_SEC} from '../../../core/audio/segmenter';
import type {EndReason} from '../../../core/contracts/enums';
import {MAX_SESSION_DURATION_SEC} from '../../../core/contracts/sessionLimits';
import {CAPTURE_SAMPLE_RATE_HZ, CAPTURE_TIMEOUT_SEC} from '../AudioCaptureService';
import {planSessionDuration} from './SessionSchedule';
import {createSessionWriter, type SaveResult, type SessionWriterOptions} from './SessionWriter';

/** Noise present at the start has no background to exceed, so audible sound is recorded for this long. */
const INITIAL_CLIP_DURATION_SEC = 30;

interface SessionChainOptions extends SessionWriterOptions {
  /** A whole second, in Unix milliseconds. */
  startedAt: number;
  /** The end of a night. Null for a single session. */
  endsAt: number | null;
  eventThresholdDb: number;
  onReading(levelDb: number, partialSecondMaxDb: number): void;
  onSecond(second: MeterSecond): void;
  onSessionEnd(saveSession: () => Promise<SaveResult>): void;
}

/** Meters one uninterrupted capture and cuts it into consecutive sessions at exact sample positions. */
export function createSessionChain(options: SessionChainOptions) {
  const {startedAt, endsAt} = options;
  const totalDurationSec =
    endsAt === null ? MAX_SESSION_DURATION_SEC : Math.max(1, Math.floor((endsAt - startedAt) / 1000));
  const eventDetector = options.audioMode === 'events' ? createEventDetector(options.eventThresholdDb) : null;
  let sampleCount = 0;
  let elapsedSec = 0;
  let zeroSecondCount = 0;
  let lastEventSec: number | null = null;
  let session = beginSession();
  // Stays open while the margin of an event can still reach back into its recording.
  let precedingSession: typeof session | null = null;

  const meter = createMeter(
    {...options.fixedFields, sampleRateHz: CAPTURE_SAMPLE_RATE_HZ},
    {onReading: levelDb => options.onReading(levelDb, meter.getPartialSecondMaxDb()), onSecond: addSecond},
  );

  function beginSession() {
    const sessionStartedAt = startedAt + elapsedSec * 1000;
    const remainingSec = totalDurationSec - elapsedSec;
    const durationSec = endsAt === null ? remainingSec : planSessionDuration(sessionStartedAt, remainingSec);
    const writer = createSessionWriter(options, sessionStartedAt);
    if (lastEventSec !== null) writer.recorder?.markEventSecond(lastEventSec - elapsedSec);
    return {writer, startSec: elapsedSec, endSec: elapsedSec + durationSec};
  }

  function endPrecedingSession() {
    if (!precedingSession) return;
    const {writer} = precedingSession;
    precedingSession = null;
    options.onSessionEnd(() => writer.saveSession('continued'));
  }

  function endSession(endReason: EndReason) {
    endPrecedingSession();
    const {writer} = session;
    const partialSecondMaxDb = sampleCount % CAPTURE_SAMPLE_RATE_HZ > 0 ? meter.getPartialSecondMaxDb() : undefined;
    options.onSessionEnd(() => writer.saveSession(endReason, partialSecondMaxDb));
  }

  function isEventSecond({laeqDb, lafmaxDb}: MeterSecond) {
    if (!eventDetector) return false;
    const isInitialNoise = elapsedSec < INITIAL_CLIP_DURATION_SEC && lafmaxDb >= BAND_RANGES.moderate.minDb;
    return eventDetector.addSecond(Math.round(laeqDb * 10), Math.round(lafmaxDb * 10)) || isInitialNoise;
  }

  /** A night can resume while a call still mutes the microphone. Those zeros must not become its background. */
  const isAwaitingSound = () => endsAt !== null && zeroSecondCount === elapsedSec;

  function addSecond(meteredSecond: MeterSecond) {
    // After zeros, the Fast detector rises from zero as in the meter's first second.
    const second = isAwaitingSound() ? {...meteredSecond, lafminDb: null} : meteredSecond;
    if (!second.isAllZero && isEventSecond(second)) {
      lastEventSec = elapsedSec;
      session.writer.recorder?.markEventSecond(elapsedSec - session.startSec);
      precedingSession?.writer.recorder?.markEventSecond(elapsedSec - precedingSession.startSec);
    }
    elapsedSec += 1;
    zeroSecondCount = second.isAllZero ? zeroSecondCount + 1 : 0;
    session.writer.addSecond(second);
    options.onSecond(second);
  }

  return {
    /** Returns a reason once the capture must end. The caller then calls `endSession` and sends no more samples. */
    processSamples(samples: Int16Array): EndReason | null {
      for (let offset = 0; offset < samples.length;) {
        // A block never crosses a second, so it never crosses a session.
        const block = samples.subarray(
          offset,
          offset + CAPTURE_SAMPLE_RATE_HZ - (sampleCount % CAPTURE_SAMPLE_RATE_HZ),
        );
        offset += block.length;
        sampleCount += block.length;
        session.writer.recorder?.write(block);
        meter.process(block);
        if (zeroSecondCount >= CAPTURE_TIMEOUT_SEC) return 'interruption';
        if (elapsedSec === totalDurationSec) return endsAt === null ? 'max_duration' : 'scheduled_end';
        if (elapsedSec === session.endSec || (isAwaitingSound() && elapsedSec > session.startSec)) {
          endPrecedingSession();
          precedingSession = session;
          session = beginSession();
        }
        if (!eventDetector || elapsedSec - session.startSec >= EVENT_MARGIN_SEC) endPrecedingSession();
      }
      return null;
    },
    endSession,
    hasSamples: () => sampleCount > 0,
    getEndedAt: () => startedAt + elapsedSec * 1000,
  };
}

export type SessionChain = ReturnType<typeof createSessionChain>;
