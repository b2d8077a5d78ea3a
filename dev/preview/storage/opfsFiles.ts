import type {FileSystemService} from '../../../App/Services/FileSystemService';

/** The parts of the origin private file system that TypeScript's DOM library omits. */
declare global {
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<SyncAccessHandle>;
  }
}

interface SyncAccessHandle {
  getSize(): number;
  truncate(byteLength: number): void;
  write(bytes: Uint8Array, options: {at: number}): number;
  close(): void;
}

const splitPath = (path: string) => path.split('/').filter(Boolean);

export async function getDirectoryHandle(names: string[], create = false) {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, {create});
  return directory;
}

async function resolveParent(path: string) {
  const names = splitPath(path);
  return {parent: await getDirectoryHandle(names.slice(0, -1)), name: names[names.length - 1]};
}

async function getFileHandle(path: string, create = false) {
  const {parent, name} = await resolveParent(path);
  return parent.getFileHandle(name, {create});
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** An access handle writes in place; a writable stream would copy the whole file on every append. */
export async function writeFile(path: string, bytes: Uint8Array, isAppend: boolean) {
  const accessHandle = await (await getFileHandle(path, true)).createSyncAccessHandle();
  try {
    if (!isAppend) accessHandle.truncate(0);
    const byteCount = accessHandle.write(bytes, {at: accessHandle.getSize()});
    if (byteCount !== bytes.length) throw new Error(`Wrote ${byteCount} of ${bytes.length} bytes to ${path}`);
  } finally {
    accessHandle.close();
  }
}

/** The File refers to the stored bytes and does not load them. */
export const getFile = async (path: string): Promise<File> => (await getFileHandle(path)).getFile();

export const fileOperations = {
  async createDirectory(path) {
    await getDirectoryHandle(splitPath(path), true);
  },
  async listDirectory(path) {
    const directory = await getDirectoryHandle(splitPath(path)).catch(ignoreNotFound);
    const names: string[] = [];
    for await (const name of directory?.keys() ?? []) names.push(name);
    return names;
  },
  getFileSize: path => getFile(path).then(file => file.size, ignoreNotFound),
  async readBytes(path, offset, byteLength) {
    return new Uint8Array(await (await getFile(path)).slice(offset, offset + byteLength).arrayBuffer());
  },
  async copyFile(sourcePath, destinationPath) {
    const sourceFile = await getFile(sourcePath);
    await sourceFile.stream().pipeTo(await (await getFileHandle(destinationPath, true)).createWritable());
  },
  async removePath(path) {
    await resolveParent(path)
      .then(({parent, name}) => parent.removeEntry(name, {recursive: true}))
      .catch(ignoreNotFound);
  },
} satisfies Partial<FileSystemService>;
