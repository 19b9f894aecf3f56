import './shell.css';

import { createRoot } from 'react-dom/client';

import { Shell } from './Shell';

export function renderShell(container: HTMLElement): void {
  createRoot(container).render(<Shell />);
}
