import type {ScopeStorage} from './ScopeStorage';

const READ_BYTE_LENGTH = 1024 * 1024;

type FileServices = Pick<ScopeStorage, 'fileSystem' | 'crypto'>;

/** Null when the file is absent. */
async function computeFileDigest({fileSystem, crypto}: FileServices, path: string): Promise<string | null> {
  const fileSize = await fileSystem.getFileSize(path);
  if (fileSize === null) return null;
  const hash = crypto.createSha256();
  for (let offset = 0; offset < fileSize; offset += READ_BYTE_LENGTH) {
    hash.update(await fileSystem.readBytes(path, offset, READ_BYTE_LENGTH));
  }
  return hash.digestHex();
}

/** Keeps an identical destination and replaces any other. Does nothing when the source is absent. */
export async function copyVerifiedFile(services: FileServices, sourcePath: string, destinationPath: string) {
  const {fileSystem} = services;
  const sourceDigest = await computeFileDigest(services, sourcePath);
  if (sourceDigest === null || sourceDigest === (await computeFileDigest(services, destinationPath))) return;
  await fileSystem.createDirectory(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  await fileSystem.removePath(destinationPath);
  try {
    await fileSystem.copyFile(sourcePath, destinationPath);
    if (sourceDigest !== (await computeFileDigest(services, destinationPath))) {
      throw new Error(`The copy ${destinationPath} differs from ${sourcePath}`);
    }
  } catch (error) {
    await fileSystem.removePath(destinationPath);
    throw error;
  }
}
