export { FAKE_RECEIPT_PREFIX } from '../../../server/dev/fake-receipt';
