import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {SessionController} from '../../src/features/sessionController';
import {createBrowserPlatform} from './browserPlatform';

const {platform, controls} = createBrowserPlatform();
window.previewControls = controls;

createRoot(document.getElementById('root') as HTMLElement).render(
  <App platform={platform} sessionController={new SessionController(platform)} />,
);
