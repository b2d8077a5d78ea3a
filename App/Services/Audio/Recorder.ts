import {fromByteArray} from 'base64-js';

import {CONTAINER_HEADER, encryptSegment, type Segment} from '../../../core/audio/container';
import {createSegmenter, type RecordingMode} from '../../../core/audio/segmenter';
import {KEY_BYTE_LENGTH} from '../../../core/cryptography';
import {createTaskQueue} from '../../Helpers/TaskQueue';
import {getAudioDirectory, getRecordingPath, saveRecording} from '../Storage/RecordingRepository';
import type {ScopeStorage} from '../Storage/ScopeStorage';

const MIN_FREE_BYTES = 200 * 1024 * 1024;

type StopReason = 'low_storage' | 'write_failed';

interface RecorderOptions {
  mode: RecordingMode;
  /** Runs at most once. The segments written so far remain, and later samples are ignored. */
  onStop(reason: StopReason): void;
}

export interface Recorder {
  /** 48 kHz samples, from the session's first. */
  write(samples: Int16Array): void;
  /** `secondIndex` may lie outside the session, so that a margin can cross a session boundary. */
  markEventSecond(secondIndex: number): void;
  /** Resolves once everything is written. Idempotent, and never rejects. */
  finish(): Promise<void>;
}

export function createRecorder(storage: ScopeStorage, sessionId: string, {mode, onStop}: RecorderOptions): Recorder {
  const {crypto, fileSystem} = storage;
  const cipher = {crypto, recordingId: crypto.createUuid(), key: crypto.getRandomBytes(KEY_BYTE_LENGTH)};
  const path = getRecordingPath(storage, cipher.recordingId);
  const enqueueTask = createTaskQueue();
  let segmentCount = 0;
  let isStopped = false;
  let isFinished = false;

  function stopRecording(reason: StopReason) {
    isStopped = true;
    onStop(reason);
  }

  function enqueueUnlessStopped(task: () => Promise<void>) {
    void enqueueTask(async () => {
      try {
        if (!isStopped) await task();
      } catch (error) {
        console.warn(`Cannot write segment ${segmentCount} of recording ${cipher.recordingId}`, error);
        stopRecording('write_failed');
      }
    });
  }

  async function checkFreeSpace() {
    if ((await fileSystem.getFreeBytes()) < MIN_FREE_BYTES) stopRecording('low_storage');
  }

  /** The key is stored first: a file without one is removed as an orphan. */
  async function createContainer() {
    const key = fromByteArray(cipher.key);
    await saveRecording(storage.database, {id: cipher.recordingId, sessionId, key, byteLength: 0});
    await fileSystem.createDirectory(getAudioDirectory(storage));
    await fileSystem.writeBytes(path, CONTAINER_HEADER);
  }

  async function appendSegment(segment: Segment) {
    if (segmentCount === 0) await createContainer();
    await fileSystem.appendBytes(path, await encryptSegment(cipher, segmentCount, segment));
    segmentCount += 1;
  }

  const segmenter = createSegmenter(mode, segment => {
    enqueueUnlessStopped(checkFreeSpace);
    enqueueUnlessStopped(() => appendSegment(segment));
  });
  enqueueUnlessStopped(checkFreeSpace);

  return {
    write(samples) {
      if (!isStopped && !isFinished) segmenter.write(samples);
    },
    markEventSecond(secondIndex) {
      if (!isStopped) segmenter.markEventSecond(secondIndex);
    },
    finish() {
      isFinished = true;
      segmenter.flush();
      return enqueueTask(() => Promise.resolve());
    },
  };
}
