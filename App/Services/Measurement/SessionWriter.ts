import {encodeSeconds} from '../../../core/acoustics/levelSeries';
import type {MeterSecond} from '../../../core/acoustics/meter';
import {createLevelAccumulator} from '../../../core/acoustics/statistics';
import type {EndReason} from '../../../core/contracts/enums';
import {MIN_SESSION_DURATION_SEC} from '../../../core/contracts/sessionLimits';
import {getUtcOffsetMinutes} from '../../Helpers/Formatting';
import type {AudioMode} from '../../Models/Measurement';
import type {Session} from '../../Models/Session';
import {createRecorder} from '../Audio/Recorder';
import {commitCheckpoint, saveCheckpoint, type SessionCheckpoint} from '../Storage/CheckpointRepository';
import {discardRecording} from '../Storage/RecordingRepository';
import type {ScopeStorage} from '../Storage/ScopeStorage';

const CHECKPOINT_INTERVAL_SEC = 5;

export type SaveResult = Session | 'too_short' | 'no_sound';

export interface SessionWriterOptions {
  storage: ScopeStorage;
  audioMode: AudioMode;
  fixedFields: Pick<Session, 'offsetDb' | 'fullScaleDb' | 'calibrationMethod' | 'deviceModel' | 'nightId'>;
  /** Read at each checkpoint, since the user can change them while measuring. */
  getEditableFields(): Pick<Session, 'note' | 'lat' | 'lon' | 'cellId'>;
  onCheckpointResult(error: unknown): void;
  onRecordingStop(reason: 'low_storage' | 'write_failed'): void;
}

/** Persists one session as it is measured. Seconds stay in memory until a checkpoint has stored them. */
export function createSessionWriter(options: SessionWriterOptions, startedAt: number) {
  const {storage, audioMode} = options;
  const id = storage.crypto.createUuid();
  const utcOffsetMinutes = getUtcOffsetMinutes(startedAt);
  const recorder =
    audioMode === 'off' ? null : createRecorder(storage, id, {mode: audioMode, onStop: options.onRecordingStop});
  const accumulator = createLevelAccumulator();
  const unstoredSeconds: MeterSecond[] = [];
  // All-zero seconds join the session only if sound follows them.
  const trailingZeroSeconds: MeterSecond[] = [];
  let secondCount = 0;
  let runningCheckpoint: Promise<void> | null = null;

  async function storeCheckpoint(endReason: EndReason, partialSecondMaxDb?: number) {
    const statistics = accumulator.getStatistics(partialSecondMaxDb);
    const checkpoint: SessionCheckpoint = {
      ...options.fixedFields,
      ...options.getEditableFields(),
      ...statistics,
      id,
      startedAt,
      endedAt: startedAt + statistics.durationSec * 1000,
      utcOffsetMinutes,
      endReason,
      reportTag: false,
    };
    const storedCount = unstoredSeconds.length;
    await saveCheckpoint(storage, checkpoint, encodeSeconds(unstoredSeconds));
    unstoredSeconds.splice(0, storedCount);
    return checkpoint;
  }

  const hasMinimumDuration = () => secondCount - trailingZeroSeconds.length >= MIN_SESSION_DURATION_SEC;

  return {
    recorder,

    addSecond(second: MeterSecond) {
      secondCount += 1;
      trailingZeroSeconds.push(second);
      if (!second.isAllZero) {
        for (const zeroSecond of trailingZeroSeconds.splice(0)) {
          accumulator.addSecond(zeroSecond);
          unstoredSeconds.push(zeroSecond);
        }
      }
      if (secondCount % CHECKPOINT_INTERVAL_SEC !== 0 || runningCheckpoint || !hasMinimumDuration()) return;
      runningCheckpoint = storeCheckpoint('recovered')
        .then(() => options.onCheckpointResult(null), options.onCheckpointResult)
        .finally(() => (runningCheckpoint = null));
    },

    /** After a rejection it can be called again, and nothing has been lost. */
    async saveSession(endReason: EndReason, partialSecondMaxDb?: number): Promise<SaveResult> {
      await Promise.all([recorder?.finish(), runningCheckpoint]);
      if (hasMinimumDuration()) {
        const adjacentMaxDb = trailingZeroSeconds.length === 0 ? partialSecondMaxDb : undefined;
        return commitCheckpoint(storage, await storeCheckpoint(endReason, adjacentMaxDb));
      }
      if (recorder) await discardRecording(storage, id);
      const isAllZero = secondCount === trailingZeroSeconds.length;
      return isAllZero && (secondCount > 0 || endReason === 'interruption') ? 'no_sound' : 'too_short';
    },
  };
}
