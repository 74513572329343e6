import {
  DOCUMENT_DIRECTORY,
  fileFaults,
  files,
  fileSystemModule,
} from '../../test/native/fakeFileSystem';
import { phoneFiles } from './phoneFiles';

/** More native calls than any one operation makes. */
const killPoints = Array.from({ length: 13 }, (_value, callCount) => callCount);

async function runUntilKilled(callCount: number, operation: () => Promise<void>) {
  fileFaults.remainingCallCount = callCount;
  await operation().catch(() => {});
  fileFaults.remainingCallCount = Infinity;
}

async function interruptReplacement(callCount: number) {
  await phoneFiles.setItem('places', 'old value');
  await runUntilKilled(callCount, () => phoneFiles.setItem('places', 'new value'));
}

test('a missing key reads as null', async () => {
  expect(await phoneFiles.getItem('places')).toBeNull();
});

test('non-ASCII text round-trips', async () => {
  await phoneFiles.setItem('places', 'Lac Frontière 🎣');
  expect(await phoneFiles.getItem('places')).toBe('Lac Frontière 🎣');
});

test('concurrent writes leave the last value in one file', async () => {
  await Promise.all(['first', 'second', 'third'].map(value => phoneFiles.setItem('places', value)));
  expect(await phoneFiles.getItem('places')).toBe('third');
  expect(files.size).toBe(1);
});

test('files are kept under the documents directory, out of backups', async () => {
  await phoneFiles.setItem('places', 'value');
  expect(fileSystemModule.mkdir).toHaveBeenCalledWith(`${DOCUMENT_DIRECTORY}/stores`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a full disk keeps the old value and leaves no partial file', async () => {
  await phoneFiles.setItem('places', 'old value');
  fileFaults.isDiskFull = true;
  await expect(phoneFiles.setItem('places', 'new value')).rejects.toThrow('ENOSPC');
  expect(await phoneFiles.getItem('places')).toBe('old value');
  expect(files.size).toBe(1);
});

describe.each(killPoints)('after a kill at native call %i of a write', callCount => {
  test('the whole old or the whole new value is read', async () => {
    await interruptReplacement(callCount);
    expect(['old value', 'new value']).toContain(await phoneFiles.getItem('places'));
  });

  test('the next write is atomic too', async () => {
    for (const nextCallCount of killPoints) {
      await interruptReplacement(callCount);
      const previousValue = await phoneFiles.getItem('places');
      await runUntilKilled(nextCallCount, () => phoneFiles.setItem('places', 'next value'));
      expect([previousValue, 'next value']).toContain(await phoneFiles.getItem('places'));
    }
    expect(await phoneFiles.getItem('places')).toBe('next value');
  });

  test('a removal is atomic and leaves no file', async () => {
    for (const nextCallCount of killPoints) {
      await interruptReplacement(callCount);
      const previousValue = await phoneFiles.getItem('places');
      await runUntilKilled(nextCallCount, () => phoneFiles.removeItem('places'));
      expect([previousValue, null]).toContain(await phoneFiles.getItem('places'));
    }
    expect(files.size).toBe(0);
  });
});
