import type { DataContext } from '../../backend/context';

export async function importSampleFiles(_context: DataContext): Promise<boolean> {
  return true;
}
