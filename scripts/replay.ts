import {replayFile} from './replay/replayFile';

async function printReports(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run --silent replay -- FILE...');
    process.exitCode = 2;
  }
  // npm runs scripts in the project root; INIT_CWD is where it was invoked.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  for (const file of files) {
    console.log(JSON.stringify(await replayFile(file, workingDirectory)));
  }
}

printReports(process.argv.slice(2));
