import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

export interface PreviewServer {
  /** Ends with a slash. */
  url: string;
  stopServer(): Promise<void>;
}

/** Serves the preview on a free loopback port, without watching for edits. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const child = fork(path.join(__dirname, 'servePreview.mts'), {
    execArgv: ['--import', 'tsx'],
    env: {...process.env, NODE_ENV: 'development'},
  });
  const exitEvent = once(child, 'exit');
  const [url] = await Promise.race([
    once(child, 'message'),
    exitEvent.then(([exitCode]) => {
      throw new Error(`The preview server exited with code ${exitCode}`);
    }),
  ]);

  return {
    url,
    async stopServer() {
      if (child.connected) {
        child.disconnect();
      }
      await exitEvent;
    },
  };
}
