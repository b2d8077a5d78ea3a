import {
  CAPTURE_SAMPLE_RATE_HZ,
  MicrophoneBusyError,
  type CaptureListener,
} from '../../../App/Services/AudioCaptureService';
import {convertToInt16} from '../../sound/generators';
import workletUrl from './captureWorklet?worker&url';

export async function openMicrophoneStream(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: {echoCancellation: false, noiseSuppression: false, autoGainControl: false},
    });
  } catch (error) {
    throw error instanceof DOMException && error.name === 'NotReadableError' ? new MicrophoneBusyError() : error;
  }
}

export const closeMicrophoneStream = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

/** Returns the function that stops the capture. */
export async function startMicrophoneCapture(listener: CaptureListener): Promise<() => void> {
  const context = new AudioContext({sampleRate: CAPTURE_SAMPLE_RATE_HZ, latencyHint: 'playback'});
  try {
    await context.audioWorklet.addModule(workletUrl);
    const stream = await openMicrophoneStream();
    const captureNode = new AudioWorkletNode(context, 'capture', {numberOfOutputs: 0});
    captureNode.port.onmessage = ({data}: MessageEvent<Float32Array>) =>
      listener.onChunk(Int16Array.from(data, convertToInt16));
    stream.getAudioTracks()[0].onended = () => listener.onInterruption();
    context.createMediaStreamSource(stream).connect(captureNode);
    void context.resume();
    return () => {
      captureNode.port.onmessage = null;
      closeMicrophoneStream(stream);
      void context.close();
    };
  } catch (error) {
    void context.close();
    throw error;
  }
}
