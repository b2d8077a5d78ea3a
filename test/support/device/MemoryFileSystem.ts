import {posix} from 'node:path';

import type {FaultInjector} from './FaultInjector';

export const createFileTree = () => ({
  /** A file is a list of chunks, so that an append does not copy it. */
  chunksByPath: new Map<string, Uint8Array[]>(),
  directories: new Set(['/', '/documents', '/cache']),
});

export function createMemoryFileSystem(fileTree: ReturnType<typeof createFileTree>, faults: FaultInjector) {
  const {chunksByPath, directories} = fileTree;

  function getFileBytes(path: string): Uint8Array {
    const chunks = chunksByPath.get(path);
    if (!chunks) throw new Error(`ENOENT: no such file ${path}`);
    if (chunks.length > 1) chunks.splice(0, chunks.length, new Uint8Array(Buffer.concat(chunks)));
    return chunks[0];
  }

  function storeChunks(path: string, chunks: Uint8Array[]) {
    if (!directories.has(posix.dirname(path))) throw new Error(`ENOENT: no parent directory for ${path}`);
    chunksByPath.set(path, chunks);
  }

  function writeChunk(path: string, bytes: Uint8Array, isAppend: boolean) {
    const writePrefix = (byteLength: number) => {
      const chunks = (isAppend && chunksByPath.get(path)) || [];
      storeChunks(path, chunks);
      chunks.push(new Uint8Array(bytes.subarray(0, byteLength)));
    };
    return faults.runWrite(
      () => writePrefix(bytes.length),
      () => writePrefix(bytes.length >> 1),
    );
  }

  function copyFile(sourcePath: string, destinationPath: string, fraction: number) {
    if (chunksByPath.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath} exists`);
    const bytes = getFileBytes(sourcePath);
    storeChunks(destinationPath, [bytes.slice(0, bytes.length * fraction)]);
  }

  const fileSystem = {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    freeBytes: 8e9,
    /** The stored bytes themselves: changing them damages the file. */
    getFileBytes,
    listFilePaths: () => [...chunksByPath.keys()],

    createDirectory: (path: string) =>
      faults.runWrite(() => {
        for (let parent = path; !directories.has(parent); parent = posix.dirname(parent)) directories.add(parent);
      }),
    listDirectory: (path: string) =>
      faults.runRead(() =>
        [...directories, ...chunksByPath.keys()]
          .filter(entryPath => entryPath !== path && posix.dirname(entryPath) === path)
          .map(entryPath => posix.basename(entryPath)),
      ),
    getFileSize: (path: string) =>
      faults.runRead(() => chunksByPath.get(path)?.reduce((size, chunk) => size + chunk.length, 0) ?? null),
    readBytes: (path: string, offset: number, byteLength: number) =>
      faults.runRead(() => getFileBytes(path).slice(offset, offset + byteLength)),
    writeBytes: (path: string, bytes: Uint8Array) => writeChunk(path, bytes, false),
    appendBytes: (path: string, bytes: Uint8Array) => writeChunk(path, bytes, true),
    copyFile: (sourcePath: string, destinationPath: string) =>
      faults.runWrite(
        () => copyFile(sourcePath, destinationPath, 1),
        () => copyFile(sourcePath, destinationPath, 0.5),
      ),
    removePath: (path: string) =>
      faults.runWrite(() => {
        for (const entries of [chunksByPath, directories]) {
          for (const entryPath of entries.keys()) {
            if (entryPath === path || entryPath.startsWith(`${path}/`)) entries.delete(entryPath);
          }
        }
      }),
    getFreeBytes: (): Promise<number> => faults.runRead(() => fileSystem.freeBytes),
  };
  return fileSystem;
}

export type MemoryFileSystem = ReturnType<typeof createMemoryFileSystem>;
