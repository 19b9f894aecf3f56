import './configure-zod';
import '@tuckleaf/web-ui/styles';
import './global.css';

import { showToast } from '@tuckleaf/state/toast-store';
import { applyTheme } from '@tuckleaf/web-ui';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { registerSW } from 'virtual:pwa-register';

import { App } from './App';
import { LoadingPage } from './pages/LoadingPage';
import { StartupFailurePage } from './pages/StartupFailurePage';
import { openServices } from './services/open-services';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with the id "root"');

applyTheme();
const root = createRoot(rootElement);
root.render(<LoadingPage message="Opening your library…" />);

function registerServiceWorker(): void {
  const activateUpdate = registerSW({
    onNeedRefresh: () =>
      showToast({
        message: 'A new version of Tuckleaf is ready',
        action: { label: 'Reload', onPress: () => void activateUpdate() },
      }),
  });
}

openServices().then(
  (services) => {
    root.render(
      <StrictMode>
        <App services={services} />
      </StrictMode>,
    );
    registerServiceWorker();
  },
  (error: unknown) => root.render(<StartupFailurePage error={error} />),
);
