import {
  CodeRequestSchema,
  RefreshRequestSchema,
  VerifyRequestSchema,
} from '../../src/auth/schemas';
import { ReceiptSchema } from '../../src/billing/schemas';
import { HttpError } from '../../src/errors';
import { computeStats } from '../../src/stats/compute-stats';
import { getPeriod } from '../../src/stats/period';
import { StatsQuerySchema } from '../../src/stats/schemas';
import {
  assertStoryDeleted,
  createPushReply,
  createStoryDeletion,
} from '../../src/sync/push-messages';
import {
  DeleteStoryQuerySchema,
  PullQuerySchema,
  PushRequestSchema,
  StoryParamsSchema,
} from '../../src/sync/schemas';
import { isFakeReceipt } from '../fake-receipt';
import type { FakeAccount } from './fake-account';
import type { FakeAuth } from './fake-auth';

interface FakeRequest {
  auth: FakeAuth;
  getAccount: () => FakeAccount;
  path: string;
  query: Record<string, string>;
  body: unknown;
  now: number;
}

export interface FakeReply {
  statusCode?: number;
  body?: unknown;
}

const NO_CONTENT = { statusCode: 204 };

export const FAKE_ROUTES: Record<string, (request: FakeRequest) => FakeReply | Promise<FakeReply>> =
  {
    'GET /health': () => ({ body: { status: 'ok' } }),
    'POST /auth/code': ({ auth, body }) => {
      auth.sendCode(CodeRequestSchema.parse(body).email);
      return NO_CONTENT;
    },
    'POST /auth/verify': ({ auth, body }) => {
      const { email, code } = VerifyRequestSchema.parse(body);
      return { body: auth.verifyCode(email, code) };
    },
    'POST /auth/refresh': ({ auth, body }) => ({
      body: auth.refreshSession(RefreshRequestSchema.parse(body).refreshToken),
    }),
    'POST /auth/sign-out': ({ auth, body }) => {
      auth.endSession(RefreshRequestSchema.parse(body).refreshToken);
      return NO_CONTENT;
    },
    'GET /account': ({ getAccount }) => ({ body: getAccount().getDetails() }),
    'DELETE /account': ({ auth, getAccount }) => {
      auth.deleteAccount(getAccount());
      return NO_CONTENT;
    },
    'GET /sync': async ({ getAccount, query }) => ({
      body: await getAccount().pullChanges(PullQuerySchema.parse(query)),
    }),
    'POST /sync': ({ getAccount, body, now }) =>
      createPushReply(getAccount().pushChanges(PushRequestSchema.parse(body), now)),
    'DELETE /stories/:id': ({ getAccount, path, query, now }) => {
      const account = getAccount();
      const { id } = StoryParamsSchema.parse({ id: path.split('/').at(-1) });
      const deletion = createStoryDeletion(id, DeleteStoryQuerySchema.parse(query));
      assertStoryDeleted(account.pushChanges(deletion, now));
      return NO_CONTENT;
    },
    'GET /stats': ({ getAccount, query, now }) => {
      const account = getAccount();
      const period = getPeriod(StatsQuerySchema.parse(query), now);
      if (account.getDetails().tier === 'free') {
        throw new HttpError('payment_required', 'tier is free');
      }
      return { body: computeStats(account.getActivity(period), period) };
    },
    'POST /billing/receipt': ({ auth, getAccount, body, now }) => {
      const account = getAccount();
      const { receipt } = ReceiptSchema.parse(body);
      if (!isFakeReceipt(receipt)) throw new HttpError('invalid_receipt', 'receipt is unknown');
      const owner = [...auth.accounts.values()].find(({ receipts }) => receipts.has(receipt));
      if (owner && owner !== account) {
        throw new HttpError('receipt_in_use', 'receipt has another owner');
      }
      account.receipts.add(receipt);
      account.setTier('unlimited', now);
      return { body: account.getDetails() };
    },
  };
