import { useState } from 'react';

import type { SystemSettings } from '../../../src/platform/system-settings';
import type { DeviceControls } from '../device-controls';

const TOGGLES = [
  { setting: 'isForeground', label: 'In the foreground' },
  { setting: 'isOnline', label: 'Online' },
  { setting: 'isScreenReaderEnabled', label: 'Screen reader' },
  { setting: 'isReduceMotionEnabled', label: 'Reduce motion' },
] as const;

const FONT_SCALES = [1, 1.25, 1.5, 2];

export function SystemControls({ controls }: { controls: DeviceControls }) {
  const [settings, setSettings] = useState(() => controls.getSettings());

  function changeSettings(changes: Partial<SystemSettings>) {
    controls.setSettings(changes);
    setSettings(controls.getSettings());
  }

  return (
    <fieldset>
      <legend>System</legend>
      {TOGGLES.map(({ setting, label }) => (
        <label key={setting}>
          {label}
          <input
            type="checkbox"
            checked={settings[setting]}
            onChange={({ target }) => changeSettings({ [setting]: target.checked })}
          />
        </label>
      ))}
      <label>
        Text scale
        <select
          value={settings.fontScale}
          onChange={({ target }) => changeSettings({ fontScale: Number(target.value) })}
        >
          {FONT_SCALES.map((scale) => (
            <option key={scale} value={scale}>
              {scale * 100}%
            </option>
          ))}
        </select>
      </label>
    </fieldset>
  );
}
