import type {AudioPlaybackService} from '../../../App/Services/AudioPlaybackService';
import {getFile} from '../storage/opfsFiles';

export const browserPlayback: AudioPlaybackService = {
  async loadWavFile(path) {
    // A copy, because a phone's player keeps an open file readable after its removal.
    const url = URL.createObjectURL(new Blob([await (await getFile(path)).arrayBuffer()], {type: 'audio/wav'}));
    const audio = new Audio(url);
    await new Promise((resolve, reject) => {
      audio.oncanplaythrough = resolve;
      audio.onerror = () => reject(new Error(`Cannot load ${path}: ${audio.error?.message}`));
    });
    return {
      play(onEnd) {
        audio.onended = () => onEnd();
        // The promise also rejects on `release`, which has removed the handler by then.
        audio.play().catch(() => audio.dispatchEvent(new Event('ended')));
      },
      getPositionSec: async () => audio.currentTime,
      release() {
        audio.onended = null;
        audio.removeAttribute('src');
        audio.load();
        URL.revokeObjectURL(url);
      },
    };
  },
};
