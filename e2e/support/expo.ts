import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EXPO_ENV } from '../../scripts/run';
import { packagePath } from '../../server/src/platform/paths';

/** Runs Expo's command in the app's folder and gives its output. */
export async function expo(args: string[], env = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [packagePath('node_modules/expo/bin/cli'), ...args],
    {
      cwd: packagePath('mobile'),
      env: { ...process.env, NODE_ENV: 'production', ...EXPO_ENV, ...env },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}
