// The child process of startPreviewServer. Vite is an ES module, which Jest's
// CommonJS setup files cannot load.
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createServer} from 'vite';

// A separate cache leaves a running `npm run dev` undisturbed.
const cacheDirectory = await mkdtemp(path.join(tmpdir(), 'yesterpace-vite-'));

const server = await createServer({
  configFile: path.join(import.meta.dirname, '../../dev/vite.config.mts'),
  cacheDir: cacheDirectory,
  logLevel: 'warn',
  server: {
    host: '127.0.0.1',
    port: 0,
    watch: {ignored: ['**']},
    forwardConsole: false,
  },
});

process.once('disconnect', async () => {
  await server.close();
  await rm(cacheDirectory, {recursive: true, force: true});
  process.exit();
});

await server.listen();
process.send!(server.resolvedUrls!.local[0]);
