export { createFakeServer } from '../../../server/dev/fake-server';
export type { ServerControls } from '../../../server/dev/server-controls';
