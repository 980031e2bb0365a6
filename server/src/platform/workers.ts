import { fork, type ChildProcess } from 'node:child_process';
import { IS_BUILT } from './paths';

/** Starts `<name>.worker.ts`, which lies beside the calling module, as a child process. */
export function forkWorker(
  callerUrl: string,
  name: string,
  execArgv: string[] = [],
): ChildProcess {
  const file = new URL(`${name}.worker.${IS_BUILT ? 'js' : 'ts'}`, callerUrl);
  return fork(file, {
    execArgv: IS_BUILT ? execArgv : ['--import', 'tsx', ...execArgv],
    serialization: 'advanced',
  });
}
