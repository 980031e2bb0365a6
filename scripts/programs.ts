import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Outside the home folder, since PostgreSQL must be readable by a user other than root. */
const PROGRAMS_FOLDER =
  process.env.TEST_PROGRAMS_DIR ??
  path.join(os.tmpdir(), 'shift-staff-programs');

export function findOnPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap((name) => folders.map((folder) => path.join(folder, name)))
    .find((file) => fs.existsSync(file));
}

/** Installs conda-forge packages once, with micromamba, and gives their `bin` folder. */
export function condaPrograms(name: string, packages: string[]): string {
  const prefix = path.join(PROGRAMS_FOLDER, name);
  const finished = path.join(prefix, '.installed');
  if (!fs.existsSync(finished)) {
    if (!findOnPath('micromamba'))
      throw new Error(
        `Install micromamba, which fetches ${packages.join(' and ')} for this check.`,
      );
    console.log(`Installing ${packages.join(', ')}…`);
    fs.rmSync(prefix, { recursive: true, force: true });
    execFileSync(
      'micromamba',
      ['create', '-qy', '-p', prefix, '-c', 'conda-forge', ...packages],
      { stdio: 'inherit' },
    );
    fs.writeFileSync(finished, '');
  }
  return path.join(prefix, 'bin');
}
