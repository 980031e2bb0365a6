import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

/** Where Debian and Ubuntu put the English model. */
const MODEL_FOLDER = '/usr/share/pocketsphinx/model/en-us';

export const SPHINX = {
  acousticModel: `${MODEL_FOLDER}/en-us`,
  languageModel: `${MODEL_FOLDER}/en-us.lm.bin`,
  dictionary: `${MODEL_FOLDER}/cmudict-en-us.dict`,
};

export function isInstalled(program: string): boolean {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) =>
      ['', '.exe'].map((end) => path.join(folder, program + end)),
    )
    .some((file) => fs.existsSync(file));
}

export function hasPocketsphinx(): boolean {
  return (
    isInstalled('pocketsphinx_batch') && fs.existsSync(SPHINX.languageModel)
  );
}

export async function runProgram(
  program: string,
  options: [string, string | number][],
  operands: string[],
  { cwd, signal }: { cwd: string; signal: AbortSignal },
): Promise<void> {
  const args = [...options.flat().map(String), ...operands];
  await promisify(execFile)(program, args, {
    cwd,
    signal,
    killSignal: 'SIGKILL',
  });
}
