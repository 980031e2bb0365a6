import { readdirSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from 'tsdown';

const workers = readdirSync('server/src', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.worker.ts'))
  .map((file) => [path.basename(file, '.ts'), path.join('server/src', file)]);

export default defineConfig({
  entry: { cli: 'server/src/cli.ts', ...Object.fromEntries(workers) },
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  clean: ['dist/*.js'],
  logLevel: 'warn',
});
