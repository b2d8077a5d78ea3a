import type {Services} from '..';
import {decodeAdpcmBlock, getBlockPeak, getBlockSampleCount} from '../../../core/audio/adpcm';
import {applyGain, computeGainEnvelope} from '../../../core/audio/gain';
import {encodeWavHeader, getPcmBytes} from '../../../core/audio/wav';
import {encodeRecord} from '../../../core/binaryRecord';
import type {AudioPlayer} from '../AudioPlaybackService';
import {tryRemovePath} from '../Storage/FileRemoval';
import {createPlaintextDirectory} from '../Storage/PlaintextCache';
import type {RecordingReader, SegmentCursor} from './RecordingReader';

/** The first window is short so that playback starts quickly; later ones are decoded while it plays. */
const FIRST_WINDOW_DURATION_SEC = 15;
const WINDOW_DURATION_SEC = 60;
/** Each write costs a native round trip, but also returns to the event loop. */
const BLOCKS_PER_WRITE = 10;

/** Contiguous audio, decoded into a temporary file and ready to play. */
export interface PlaybackWindow {
  startSec: number;
  endSec: number;
  player: AudioPlayer;
  path: string;
}

async function readContiguousBlocks(readSegment: SegmentCursor, maxBlockCount: number) {
  let segment = await readSegment();
  const hasSkippedDamage = segment?.isDamaged ?? false;
  while (segment?.isDamaged) segment = await readSegment();

  const startSec = segment?.startSec ?? 0;
  const blocks: Uint8Array[] = [];
  while (segment?.isDamaged === false && segment.startSec === startSec + blocks.length) {
    blocks.push(...segment.blocks);
    segment = blocks.length < maxBlockCount ? await readSegment() : null;
  }
  return {startSec, blocks, hasSkippedDamage};
}

/** Splits [startSec, endSec) into windows, since the native player needs a file and a recording can last 4 h. */
export function createPlaybackQueue(
  services: Pick<Services, 'audioPlayback' | 'crypto' | 'fileSystem'>,
  reader: RecordingReader,
  range: {startSec: number; endSec?: number},
) {
  const {audioPlayback, fileSystem} = services;
  const players = new Set<AudioPlayer>();
  let directory: string | null = null;
  let nextStartSec = range.startSec;
  let nextGain: number | undefined;
  let pendingLoad: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function writeWindowFile(path: string, blocks: Uint8Array[]) {
    const gains = computeGainEnvelope(blocks.map(getBlockPeak), nextGain);
    nextGain = gains[blocks.length];
    const sampleCount = blocks.reduce((sum, block) => sum + getBlockSampleCount(block), 0);
    const parts = [encodeWavHeader(sampleCount)];
    for (let index = 0; index < blocks.length && !isClosed; index++) {
      const samples = decodeAdpcmBlock(blocks[index]);
      applyGain(samples, gains[index], gains[index + 1]);
      parts.push(getPcmBytes(samples));
      if (parts.length > BLOCKS_PER_WRITE || index === blocks.length - 1) {
        await fileSystem.appendBytes(path, encodeRecord(parts.splice(0)));
      }
    }
  }

  async function loadWindow(): Promise<{window: PlaybackWindow | null; hasSkippedDamage: boolean}> {
    const {startSec, blocks, hasSkippedDamage} = await readContiguousBlocks(
      await reader.seek(nextStartSec, range.endSec),
      directory ? WINDOW_DURATION_SEC : FIRST_WINDOW_DURATION_SEC,
    );
    if (blocks.length === 0) return {window: null, hasSkippedDamage};
    nextStartSec = startSec + blocks.length;
    directory ??= await createPlaintextDirectory(services);
    const path = `${directory}/${startSec}.wav`;
    await writeWindowFile(path, blocks);
    // Loading a player changes the iOS audio session, which a measurement may have taken by now.
    if (isClosed) return {window: null, hasSkippedDamage};
    const player = await audioPlayback.loadWavFile(path);
    players.add(player);
    return {window: {startSec, endSec: nextStartSec, player, path}, hasSkippedDamage};
  }

  return {
    /** `window` is null after the last. Each call must settle before the next. */
    loadNextWindow() {
      const result = loadWindow();
      pendingLoad = result.catch(() => undefined);
      return result;
    },

    releaseWindow({player, path}: PlaybackWindow): void {
      player.release();
      players.delete(player);
      void tryRemovePath(fileSystem, path);
    },

    /** Silences playback at once, then removes every decoded file. Never rejects. */
    async close(): Promise<void> {
      isClosed = true;
      players.forEach(player => player.release());
      await pendingLoad;
      players.forEach(player => player.release());
      if (directory) await tryRemovePath(fileSystem, directory);
    },
  };
}

export type PlaybackQueue = ReturnType<typeof createPlaybackQueue>;
