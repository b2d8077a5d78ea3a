import {CAPTURE_SAMPLE_RATE_HZ, type CaptureListener} from '../../../App/Services/AudioCaptureService';
import {
  createFootstepGenerator,
  createPinkNoiseGenerator,
  createToneGenerator,
  readSamples,
  type SoundGenerator,
} from '../../sound/generators';
import {getEffectiveSoundSource, simulation} from '../deviceState';

const CHUNK_DURATION_MS = 100;
const CHUNKS_PER_SECOND = 1000 / CHUNK_DURATION_MS;
const FAST_FORWARD_CHUNKS_PER_TASK = 5 * CHUNKS_PER_SECOND;
const MAX_SOUND_FILE_BYTES = 200e6;

let fileSamples: Float32Array = new Float32Array(1);

/** Makes the file's first channel, looped, the sound source until the page is reloaded. */
export async function loadSoundFile(file: File): Promise<void> {
  if (file.size > MAX_SOUND_FILE_BYTES) throw new Error(`${file.name} is over ${MAX_SOUND_FILE_BYTES / 1e6} MB.`);
  const context = new OfflineAudioContext(1, 1, CAPTURE_SAMPLE_RATE_HZ);
  const audioBuffer = await context.decodeAudioData(await file.arrayBuffer()).catch((cause: unknown) => {
    throw new Error(`${file.name} is not a WAV file that this browser can read.`, {cause});
  });
  fileSamples = audioBuffer.getChannelData(0);
  simulation.applyChanges({soundSource: 'file'});
}

function createSelectedGenerator(): SoundGenerator {
  const {levelDb, frequencyHz} = simulation.getValue();
  let sampleIndex = 0;
  switch (getEffectiveSoundSource()) {
    case 'tone':
      return createToneGenerator(levelDb, frequencyHz);
    case 'pinkNoise':
      return createPinkNoiseGenerator(levelDb);
    case 'file':
      return () => fileSamples[sampleIndex++ % fileSamples.length];
    case 'silence':
      return () => 0;
    default:
      return createFootstepGenerator();
  }
}

function getGeneratorKey(): string {
  const {levelDb, frequencyHz} = simulation.getValue();
  return [getEffectiveSoundSource(), levelDb, frequencyHz].join();
}

export function startSimulatedCapture(listener: CaptureListener) {
  const timer = new Worker(new URL('./timerWorker.ts', import.meta.url), {type: 'module'});
  let generator = {key: getGeneratorKey(), generateSample: createSelectedGenerator()};
  let nextChunkTimeMs = performance.now() + CHUNK_DURATION_MS;
  let isRunning = true;

  function emitChunk() {
    if (!isRunning) return;
    const key = getGeneratorKey();
    if (key !== generator.key) generator = {key, generateSample: createSelectedGenerator()};
    listener.onChunk(readSamples(generator.generateSample, CAPTURE_SAMPLE_RATE_HZ / CHUNKS_PER_SECOND));
  }

  timer.onmessage = () => {
    for (; nextChunkTimeMs <= performance.now(); nextChunkTimeMs += CHUNK_DURATION_MS) {
      if (!simulation.getValue().isSoundPaused) emitChunk();
      // An empty chunk adds no time and prevents the capture timeout.
      else if (isRunning) listener.onChunk(new Int16Array(0));
    }
  };

  return {
    stop() {
      isRunning = false;
      timer.terminate();
    },
    async fastForward(durationSec: number) {
      for (let chunkCount = 1; chunkCount <= Math.round(durationSec * CHUNKS_PER_SECOND) && isRunning; chunkCount++) {
        emitChunk();
        if (chunkCount % FAST_FORWARD_CHUNKS_PER_TASK === 0) await new Promise(resolve => setTimeout(resolve));
      }
    },
  };
}
