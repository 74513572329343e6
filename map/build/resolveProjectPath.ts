import { fileURLToPath } from 'node:url';

export function resolveProjectPath(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}
