import type Sound from 'react-native-sound';

import type {AudioPlaybackService, AudioPlayer} from '../AudioPlaybackService';

function createPlayer(sound: Sound): AudioPlayer {
  let positionSec = 0;
  return {
    play(onEnd) {
      sound.play(() => {
        if (!sound.isLoaded()) return;
        positionSec = sound.getDuration();
        // On iOS a route change restarts any player that is still loaded.
        sound.release();
        onEnd();
      });
    },

    async getPositionSec() {
      // A released player never calls back, and one released during the call reports -1.
      if (sound.isLoaded()) {
        const reportedPositionSec = await new Promise<number>(resolve => sound.getCurrentTime(resolve));
        positionSec = Math.max(positionSec, reportedPositionSec);
      }
      return positionSec;
    },

    release() {
      sound.release();
    },
  };
}

export function createNativeAudioPlayback(SoundClass: typeof Sound): AudioPlaybackService {
  return {
    loadWavFile: path =>
      new Promise((resolve, reject) => {
        // A measurement leaves the iOS audio session in the Record category, which is silent.
        SoundClass.setCategory('Playback');
        // A callback in second position would become part of the path.
        const sound: Sound = new SoundClass(path, '', (error: unknown) => {
          if (error) reject(new Error(`Cannot load ${path}: ${JSON.stringify(error)}`));
          else resolve(createPlayer(sound));
        });
      }),
  };
}
