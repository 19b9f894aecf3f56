import { useState } from 'react';

import { Device } from './Device';

export function Shell() {
  const [hasSecondDevice, setHasSecondDevice] = useState(false);

  return (
    <main className="shell">
      <Device name="first" title="Phone">
        <button onClick={() => setHasSecondDevice(!hasSecondDevice)}>
          {hasSecondDevice ? 'Hide second device' : 'Show second device'}
        </button>
      </Device>
      {hasSecondDevice && <Device name="second" title="Second device" />}
    </main>
  );
}
