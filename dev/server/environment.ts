import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export function resolveProjectPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

/** Variables that are already set take precedence over the file. */
export function loadEnvFile(): void {
  const path = resolveProjectPath('.env');
  if (existsSync(path)) process.loadEnvFile(path);
}
