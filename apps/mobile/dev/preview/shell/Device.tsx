import { useEffect, useRef, useState, type ReactNode } from 'react';

import { DEVICE_READY_MESSAGE, type DeviceControls } from '../device-controls';
import { FileControls } from './FileControls';
import { SystemControls } from './SystemControls';

const SCREEN_SIZES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 568 },
  Landscape: { width: 844, height: 390 },
  Tablet: { width: 744, height: 1000 },
};
type ScreenName = keyof typeof SCREEN_SIZES;

interface DeviceProps {
  name: string;
  title: string;
  children?: ReactNode;
}

/** One simulated device. Its frame gives the app a phone's window size and contains its modals. */
export function Device({ name, title, children }: DeviceProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<DeviceControls>();
  const [screenName, setScreenName] = useState<ScreenName>('Phone');

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent) {
      const frameWindow = frameRef.current?.contentWindow;
      if (source === frameWindow && data === DEVICE_READY_MESSAGE) {
        setControls(frameWindow?.deviceControls);
      }
    }
    addEventListener('message', handleMessage);
    return () => removeEventListener('message', handleMessage);
  }, []);

  function restartApp() {
    setControls(undefined);
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <section className="device" aria-label={title}>
      <iframe ref={frameRef} title={title} src={`?device=${name}`} {...SCREEN_SIZES[screenName]} />
      <div className="controls">
        <h2>{title}</h2>
        <fieldset>
          <legend>Device</legend>
          <label>
            Screen
            <select
              value={screenName}
              onChange={({ target }) => setScreenName(target.value as ScreenName)}
            >
              {Object.keys(SCREEN_SIZES).map((option) => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
          <button onClick={restartApp}>Restart app</button>
          {children}
        </fieldset>
        {controls && <FileControls controls={controls} />}
        {controls && <SystemControls controls={controls} />}
      </div>
    </section>
  );
}
