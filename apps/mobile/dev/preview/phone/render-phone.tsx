import './phone.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../../src/App';
import { DEVICE_READY_MESSAGE } from '../device-controls';
import { createDevice } from './create-device';
import { loadFonts } from './fonts';
import { applyTextScale } from './text-scale';

export async function renderPhone(container: HTMLElement, deviceName: string): Promise<void> {
  const [{ platform, controls }] = await Promise.all([createDevice(deviceName), loadFonts()]);
  applyTextScale(platform.systemState.fontScale);
  createRoot(container).render(<App platform={platform} />);
  window.deviceControls = controls;
  if (window.parent !== window) window.parent.postMessage(DEVICE_READY_MESSAGE, location.origin);
}
