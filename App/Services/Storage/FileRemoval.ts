import type {FileSystemService} from '../FileSystemService';

/** For paths that the next launch removes anyway: the plaintext cache and orphan files. Never rejects. */
export const tryRemovePath = (fileSystem: FileSystemService, path: string): Promise<void> =>
  fileSystem.removePath(path).catch(error => console.warn(`Cannot remove ${path}`, error));
