export const CAPTURE_SAMPLE_RATE_HZ = 48_000;
/** This long without chunks, or with only zeros, means that the microphone is unavailable or muted. */
export const CAPTURE_TIMEOUT_SEC = 10;

export interface CaptureListener {
  /** Mono 16-bit PCM at CAPTURE_SAMPLE_RATE_HZ, of any length. The listener owns `samples`. */
  onChunk(samples: Int16Array): void;
  /** A call or another app took the microphone. No chunk follows. */
  onInterruption(): void;
}

export class MicrophoneBusyError extends Error {
  override name = 'MicrophoneBusyError';
}

export interface AudioCaptureService {
  /** The sound pressure level, in dB, of a signal at 0 dBFS. */
  readonly fullScaleDb: number;
  /** Rejects with MicrophoneBusyError while another app holds the microphone. */
  start(listener: CaptureListener): Promise<void>;
  /** Idempotent. */
  stop(): Promise<void>;
}
