import {
  MicrophoneBusyError,
  type AudioCaptureService,
  type CaptureListener,
} from '../../../App/Services/AudioCaptureService';
import {FULL_SCALE_DB} from '../../sound/generators';
import {isSoundSimulated, simulation} from '../deviceState';
import {startMicrophoneCapture} from './microphoneCapture';
import {startSimulatedCapture} from './simulatedCapture';

interface Capture {
  listener: CaptureListener;
  stop(): void;
  /** Absent for the real microphone. */
  fastForward?(durationSec: number): Promise<void>;
}

let activeCapture: Capture | null = null;

function stopCapture() {
  activeCapture?.stop();
  activeCapture = null;
}

export const browserAudioCapture: AudioCaptureService = {
  fullScaleDb: FULL_SCALE_DB,
  async start(listener) {
    if (simulation.getValue().isMicrophoneBusy) throw new MicrophoneBusyError();
    stopCapture();
    if (isSoundSimulated()) {
      activeCapture = {listener, ...startSimulatedCapture(listener)};
      return;
    }
    const capture: Capture = {listener, stop: () => undefined};
    activeCapture = capture;
    try {
      capture.stop = await startMicrophoneCapture(listener);
      if (activeCapture !== capture) capture.stop();
    } catch (error) {
      if (activeCapture === capture) activeCapture = null;
      throw error;
    }
  },
  stop: async () => stopCapture(),
};

export const isCapturing = () => activeCapture !== null;

export function simulateCall(): void {
  if (!activeCapture) throw new Error('Start a measurement first.');
  const {listener} = activeCapture;
  stopCapture();
  listener.onInterruption();
}

export async function fastForwardSound(durationSec: number): Promise<void> {
  if (!activeCapture?.fastForward) throw new Error('Start a measurement with a simulated sound first.');
  await activeCapture.fastForward(durationSec);
}

// A session is labelled real or simulated when it starts, so switching between the two ends it, as a changed input does.
simulation.subscribe(() => {
  if (activeCapture && Boolean(activeCapture.fastForward) !== isSoundSimulated()) simulateCall();
});
