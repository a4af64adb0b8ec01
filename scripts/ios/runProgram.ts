import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {MODULES_DIRECTORY, ROOT_DIRECTORY} from './paths';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns stdout. Throws with the program's output unless it exits with 0. */
export function runProgram(program: string, args: string[]): string {
  const {error, status, stdout, stderr} = spawnSync(program, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const command = [program, ...args].join(' ');
    throw new Error(`${command} exited with ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}

/** `scriptPath` is relative to the react-native package. */
export function runReactNativeScript(
  scriptPath: string,
  args: string[],
): string {
  return runProgram(process.execPath, [
    path.join(MODULES_DIRECTORY, 'react-native', scriptPath),
    ...args,
  ]);
}
