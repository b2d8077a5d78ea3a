import type {MemoryFileSystem} from './MemoryFileSystem';

function createTestPlayer(path: string, wavBytes: Uint8Array) {
  let onEnd: (() => void) | null = null;
  const player = {
    path,
    wavBytes,
    positionSec: 0,
    isReleased: false,
    get isPlaying() {
      return onEnd !== null;
    },
    play(listener: () => void) {
      onEnd = listener;
    },
    getPositionSec: async (): Promise<number> => player.positionSec,
    release() {
      player.isReleased = true;
      onEnd = null;
    },
    /** Reaches the end of the file. */
    emitEnd() {
      const listener = onEnd;
      onEnd = null;
      listener?.();
    },
  };
  return player;
}

export function createTestPlayback(fileSystem: MemoryFileSystem) {
  const players: ReturnType<typeof createTestPlayer>[] = [];
  return {
    players,
    async loadWavFile(path: string) {
      const player = createTestPlayer(path, fileSystem.getFileBytes(path));
      players.push(player);
      return player;
    },
  };
}
