import {createBlockEncoder} from './blockEncoder';
import {SEGMENT_DURATION_SEC, type Segment} from './container';

/** Audio kept before and after an event. */
export const EVENT_MARGIN_SEC = 5;

export type RecordingMode = 'continuous' | 'events';

/** Encodes 48 kHz samples and emits at most one segment per SEGMENT_DURATION_SEC interval, in order. */
export function createSegmenter(mode: RecordingMode, onSegment: (segment: Segment) => void) {
  const pendingBlocks: Uint8Array[] = [];
  const retainedSeconds = new Set<number>();
  const encoder = createBlockEncoder(block => pendingBlocks.push(block));
  let intervalStartSec = 0;

  const isRetained = (blockIndex: number) =>
    mode === 'continuous' || retainedSeconds.has(intervalStartSec + blockIndex);

  /** A segment is contiguous, so a gap that lies inside one interval is recorded too. */
  function closeInterval() {
    const blocks = pendingBlocks.splice(0, SEGMENT_DURATION_SEC);
    const retentionFlags = blocks.map((_, blockIndex) => isRetained(blockIndex));
    const firstIndex = retentionFlags.indexOf(true);
    if (firstIndex >= 0) {
      const endIndex = retentionFlags.lastIndexOf(true) + 1;
      onSegment({startSec: intervalStartSec + firstIndex, blocks: blocks.slice(firstIndex, endIndex)});
    }
    blocks.forEach((_, blockIndex) => retainedSeconds.delete(intervalStartSec + blockIndex));
    intervalStartSec += SEGMENT_DURATION_SEC;
  }

  function closeRetainedIntervals() {
    while (pendingBlocks.length >= SEGMENT_DURATION_SEC && isRetained(0) && isRetained(SEGMENT_DURATION_SEC - 1)) {
      closeInterval();
    }
  }

  return {
    write(samples: Int16Array): void {
      // The marks of all earlier chunks have arrived, so no later margin can reach these intervals.
      while (pendingBlocks.length >= SEGMENT_DURATION_SEC + EVENT_MARGIN_SEC) closeInterval();
      encoder.write(samples);
      closeRetainedIntervals();
    },

    /** Call before the `write` that follows the chunk completing `secondIndex`. */
    markEventSecond(secondIndex: number): void {
      const firstSecond = Math.max(intervalStartSec, secondIndex - EVENT_MARGIN_SEC);
      for (let second = firstSecond; second <= secondIndex + EVENT_MARGIN_SEC; second++) retainedSeconds.add(second);
    },

    /** No `write` may follow. */
    flush(): void {
      encoder.flush();
      while (pendingBlocks.length > 0) closeInterval();
    },
  };
}
