import {execFile, spawnSync} from 'node:child_process';
import {promisify} from 'node:util';

const DEBIAN_PACKAGES_BY_PROGRAM = {
  flite: 'flite',
  text2wave: 'festival festvox-us-slt-hts',
  praat: 'praat',
  sox: 'sox',
  ffmpeg: 'ffmpeg',
  pocketsphinx_continuous: 'pocketsphinx pocketsphinx-en-us',
};

type Program = keyof typeof DEBIAN_PACKAGES_BY_PROGRAM;

export function assertProgramsInstalled(): void {
  const missingPrograms = Object.entries(DEBIAN_PACKAGES_BY_PROGRAM)
    .filter(([program]) => spawnSync(program, ['--help']).error !== undefined)
    .map(([program, packages]) => `  ${program} (Debian: ${packages})`);
  if (missingPrograms.length > 0) {
    throw new Error(
      `Programs not found on PATH:\n${missingPrograms.join('\n')}`,
    );
  }
}

/** Rejects when the exit code is not 0. */
export function runProgram(
  program: Program,
  args: (string | number)[],
): Promise<{stdout: string; stderr: string}> {
  return promisify(execFile)(program, args.map(String));
}

/** Runs without dither, so that the same input gives the same bytes. */
export async function runSox(args: (string | number)[]): Promise<void> {
  await runProgram('sox', ['--no-dither', ...args]);
}
