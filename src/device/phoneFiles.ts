import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import type { KeyValueStorage } from './Device';
import { createDirectoryWithoutBackup, removeFileIfExists } from './fileSystem';

/** The system may purge the caches directory, and these files must be there offline. */
const STORE_DIRECTORY = `${DocumentDirectoryPath}/stores`;

const runExclusively = pLimit(1);

/**
 * On iOS, `moveFile` fails when the target exists, so a value passes through three names: it is
 * written as `partial`, committed by the rename to `committed`, and then replaces `current`.
 * A read prefers `committed`, so a kill at any step leaves the whole old or the whole new value.
 */
function getPaths(key: string) {
  const basePath = `${STORE_DIRECTORY}/${encodeURIComponent(key)}`;
  return {
    partial: `${basePath}.partial`,
    committed: `${basePath}.committed`,
    current: `${basePath}.current`,
  };
}

async function promoteCommittedFile(key: string): Promise<void> {
  const { committed, current } = getPaths(key);
  if (!(await exists(committed))) return;
  await removeFileIfExists(current);
  await moveFile(committed, current);
}

async function readValue(key: string): Promise<string | null> {
  const { committed, current } = getPaths(key);
  for (const path of [committed, current]) {
    if (await exists(path)) return readFile(path, 'utf8');
  }
  return null;
}

async function writeValue(key: string, value: string): Promise<void> {
  const { partial, committed } = getPaths(key);
  await createDirectoryWithoutBackup(STORE_DIRECTORY);
  // Completes an earlier write that was interrupted after its commit.
  await promoteCommittedFile(key);
  try {
    await writeFile(partial, value, 'utf8');
  } catch (error) {
    // On a full disk, the partial file would hold the space that the outbox needs.
    await removeFileIfExists(partial);
    throw error;
  }
  await moveFile(partial, committed);
  await promoteCommittedFile(key);
}

async function removeValue(key: string): Promise<void> {
  const { partial, committed, current } = getPaths(key);
  // `committed` goes last, so that an interruption cannot expose the older value.
  for (const path of [partial, current, committed]) await removeFileIfExists(path);
}

export const phoneFiles: KeyValueStorage = {
  getItem: key => runExclusively(() => readValue(key)),
  setItem: (key, value) => runExclusively(() => writeValue(key, value)),
  removeItem: key => runExclusively(() => removeValue(key)),
};
