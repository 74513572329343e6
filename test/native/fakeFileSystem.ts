import { Platform } from 'react-native';

export const DOCUMENT_DIRECTORY = '/app data/Documents';

/** Maps each path to its base64 content. */
export const files = new Map<string, string>();

export const fileFaults = {
  isDiskFull: false,
  /** The number of native calls that complete before the process is killed. */
  remainingCallCount: Infinity,
};

const directories = new Set<string>();

function beginCall() {
  if (fileFaults.remainingCallCount-- <= 0) throw new Error('Process killed');
}

function readExistingFile(path: string) {
  if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
  return files.get(path);
}

function createFile(path: string, content: string) {
  const directory = path.slice(0, path.lastIndexOf('/'));
  if (!directories.has(directory)) throw new Error(`ENOENT: ${directory}`);
  files.set(path, content);
}

export function resetFileSystem() {
  files.clear();
  directories.clear();
  Object.assign(fileFaults, { isDiskFull: false, remainingCallCount: Infinity });
}

/** Follows ReactNativeFs.mm and ReactNativeFsModule.kt. */
export const fileSystemModule = {
  getConstants: () => ({ DocumentDirectoryPath: DOCUMENT_DIRECTORY }),
  mkdir: jest.fn(async path => {
    beginCall();
    directories.add(path);
  }),
  async exists(path) {
    beginCall();
    return files.has(path);
  },
  async readFile(path) {
    beginCall();
    return readExistingFile(path);
  },
  async writeFile(path, content) {
    // A write that does not complete leaves a truncated file.
    createFile(path, content.slice(0, 4));
    beginCall();
    if (fileFaults.isDiskFull) throw new Error('ENOSPC');
    createFile(path, content);
  },
  async moveFile(sourcePath, targetPath) {
    beginCall();
    if (Platform.OS === 'ios' && files.has(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
    createFile(targetPath, readExistingFile(sourcePath));
    files.delete(sourcePath);
  },
  async unlink(path) {
    beginCall();
    readExistingFile(path);
    files.delete(path);
  },
};
