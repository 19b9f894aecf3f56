import '@tuckleaf/web-ui/styles';
import './popup.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { applyTheme } from '@tuckleaf/web-ui';
import { createRoot } from 'react-dom/client';

import { Popup } from './Popup';
import { queryClient } from './queries';

const container = document.getElementById('root');
if (!container) throw new Error('popup.html has no #root element');

applyTheme();
createRoot(container).render(
  <QueryClientProvider client={queryClient}>
    <Popup />
  </QueryClientProvider>,
);
