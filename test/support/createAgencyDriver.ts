import { readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import { runCommand } from '../../backend/agency/runCommand';
import type { Place } from '../../domain/places/place';
import type { TestBackend } from './startTestBackend';

export type AgencyDriver = ReturnType<typeof createAgencyDriver>;

/** Plays the clerk, who works in `directory`, against the database of a running backend. */
export function createAgencyDriver(backend: TestBackend, directory: string) {
  async function runAgency(...args: string[]) {
    let output = '';
    let errorOutput = '';
    const exitCode = await runCommand(args, {
      workingDirectory: directory,
      withContext: action => action(backend.context),
      writeOutput: text => (output += text),
      writeError: text => (errorOutput += text),
    });
    return { exitCode, output, errorOutput };
  }

  function saveFile(fileName: string, content: string | Uint8Array) {
    return writeFile(join(directory, fileName), content);
  }

  async function importContent(
    kind: string,
    fileName: string,
    content: string | Uint8Array,
    ...flags: string[]
  ) {
    await saveFile(fileName, content);
    return runAgency('import', kind, fileName, ...flags);
  }

  async function listPlaces(): Promise<Place[]> {
    const { body } = await backend.sendRequest('GET /places');
    return body.sort((a, b) => a.id.localeCompare(b.id));
  }

  return {
    directory,
    runAgency,
    saveFile,
    importContent,
    listPlaces,
    importCsv: (kind: string, lines: string[], ...flags: string[]) =>
      importContent(kind, `${kind}.csv`, lines.join('\n'), ...flags),
    /** The file's name is its kind. */
    importExample: (fileName: string, ...flags: string[]) =>
      runAgency('import', fileName.split('.')[0], resolve('docs/examples', fileName), ...flags),
    listStockings: async () => (await listPlaces()).flatMap(place => place.stockings),
    readCsv: async (fileName: string): Promise<Record<string, string>[]> =>
      parse(await readFile(join(directory, fileName)), { bom: true, columns: true }),
  };
}
