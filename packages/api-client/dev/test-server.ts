export { startTestServer, type TestServer } from '../../../server/dev/test-server';
