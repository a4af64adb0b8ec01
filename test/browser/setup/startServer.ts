import {findChromium} from '../../../scripts/browser/findChromium';
import {
  startPreviewServer,
  type PreviewServer,
} from '../../../scripts/browser/startPreviewServer';

declare global {
  var previewServer: PreviewServer;
}

export default async function startServer() {
  // Reports a missing browser once, instead of once per test.
  findChromium();
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
