import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createPreviewHandle} from '../device/createPreviewHandle';
import {SystemUi} from './SystemUi';

const appRoot = createRoot(document.getElementById('root')!);

// flushSync keeps React from merging an unmount and the next launch.
window.preview = createPreviewHandle(services =>
  flushSync(() => appRoot.render(services && <App services={services} />)),
);

createRoot(document.getElementById('system-ui')!).render(
  <SystemUi preview={window.preview} />,
);
