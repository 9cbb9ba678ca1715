import '@fontsource/lato/400.css';
import '@fontsource/lato/700.css';
import '@fontsource/lato/900.css';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/global.css';
import { setNonce } from 'get-nonce';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createQueryClient } from './api/queryClient';
import { createSession } from './api/session';
import { App } from './App';
import { createRouter } from './navigation/router';

const styleNonce = document.querySelector<HTMLMetaElement>('meta[property="csp-nonce"]')!.nonce!;
// The scroll lock behind dialogs reads its nonce from get-nonce, not from Mantine.
setNonce(styleNonce);

const queryClient = createQueryClient();

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <App
      queryClient={queryClient}
      session={createSession(queryClient)}
      router={createRouter()}
      styleNonce={styleNonce}
    />
  </StrictMode>,
);
