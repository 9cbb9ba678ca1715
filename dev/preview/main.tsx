import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createAppRuntime } from '../../src/sync/appRuntime';
import { createBrowserServices } from './browserServices';

const MAX_PHONE_WIDTH = 600;

function createPage(): ReactElement {
  // In a frame, the app's window dimensions and modals are those of a phone.
  if (window.innerWidth > MAX_PHONE_WIDTH && window.parent === window) {
    const frameUrl = new URL(location.href);
    // A browser does not load a frame whose URL equals its parent's.
    frameUrl.searchParams.set('frame', '');
    return <iframe title="Phone" src={frameUrl.href} />;
  }
  const apiBaseUrl = `${location.origin}/api`;
  const services = createBrowserServices(apiBaseUrl, new URLSearchParams(location.search));
  return <App runtime={createAppRuntime(services, apiBaseUrl)} />;
}

createRoot(document.getElementById('root')!).render(createPage());
