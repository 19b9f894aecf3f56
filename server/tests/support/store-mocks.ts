import { generateKeyPairSync } from 'node:crypto';

import fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';

import { createAppStoreClient } from '../../src/billing/app-store';
import { createGooglePlayClient } from '../../src/billing/google-play';

export const PRODUCT_ID = 'unlimited.monthly';
const APP_ID = 'test.tuckleaf';
const APP_STORE_STATUSES = {
  active: 1,
  cancelled: 1,
  expired: 2,
  onHold: 3,
  gracePeriod: 4,
  refunded: 5,
};
const GOOGLE_PLAY_STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  onHold: 'ON_HOLD',
  gracePeriod: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
};

const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

function addAppStoreRoutes(app, purchases) {
  const signPayload = (payload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(appleKeys.privateKey);

  app.get('/:environment/inApps/v1/subscriptions/:id', async ({ headers, params }, reply) => {
    const { payload, protectedHeader } = await jwtVerify(
      headers.authorization.replace('Bearer ', ''),
      appleKeys.publicKey,
      {
        issuer: 'issuer',
        audience: 'appstoreconnect-v1',
        typ: 'JWT',
        requiredClaims: ['iat', 'exp'],
      },
    );
    if (payload.bid !== APP_ID || protectedHeader.kid !== 'key') return reply.code(401).send();
    const purchase = purchases.get(params.id);
    if (!purchase || Boolean(purchase.isTest) !== (params.environment === 'sandbox')) {
      return reply.code(404).send({ errorCode: 4040010 });
    }
    const { state, productId, expiresAt, buyerId, originalId = params.id } = purchase;
    const isInGrace = state === 'gracePeriod';
    const item = {
      originalTransactionId: originalId,
      status: APP_STORE_STATUSES[state],
      signedTransactionInfo: await signPayload({
        productId,
        expiresDate: isInGrace ? 1 : expiresAt,
        revocationDate: state === 'refunded' ? 1 : undefined,
        appAccountToken: buyerId,
      }),
      signedRenewalInfo: await signPayload(isInGrace ? { gracePeriodExpiresDate: expiresAt } : {}),
    };
    return { bundleId: APP_ID, data: [{ lastTransactions: [item] }] };
  });
}

function addGooglePlayRoutes(app, purchases) {
  const purchasesPath = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
  const preHandler = async ({ headers }, reply) => {
    if (headers.authorization !== 'Bearer access-token') return reply.code(401).send();
  };

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_, text) => new URLSearchParams(text),
  );
  app.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion'), googleKeys.publicKey, {
      issuer: 'service@example.test',
      audience: `${app.listeningOrigin}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    const isValid =
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isValid ? { access_token: 'access-token', expires_in: 3600 } : reply.code(400).send();
  });
  app.get(
    `${purchasesPath}/subscriptionsv2/tokens/:token`,
    { preHandler },
    async ({ params }, reply) => {
      const purchase = purchases.get(params.token);
      if (!purchase) return reply.code(400).send({ error: { code: 400 } });
      return {
        subscriptionState: `SUBSCRIPTION_STATE_${GOOGLE_PLAY_STATES[purchase.state]}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        linkedPurchaseToken: purchase.originalId,
        testPurchase: purchase.isTest ? {} : undefined,
        externalAccountIdentifiers: purchase.buyerId && {
          obfuscatedExternalAccountId: purchase.buyerId,
        },
        lineItems: [
          { productId: purchase.productId, expiryTime: new Date(purchase.expiresAt).toISOString() },
        ],
      };
    },
  );
  app.post(
    `${purchasesPath}/subscriptions/${PRODUCT_ID}/tokens/:action`,
    { preHandler },
    async ({ params }, reply) => {
      const [token, method] = params.action.split(':');
      purchases.get(token).isAcknowledged = method === 'acknowledge';
      return reply.code(204).send();
    },
  );
}

/** Serves both stores' APIs locally, from one map of receipts to purchases. */
export async function startStoreMocks() {
  const app = fastify();
  const mocks = { purchases: new Map(), isDown: false, close: () => app.close(), createClients };
  app.addHook('onRequest', async (_, reply) => {
    if (mocks.isDown) return reply.code(503).send();
  });
  addAppStoreRoutes(app, mocks.purchases);
  addGooglePlayRoutes(app, mocks.purchases);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  function createClients(allowsTestPurchases = false) {
    const productIds = [PRODUCT_ID];
    const baseUrls = [`${url}/production`, ...(allowsTestPurchases ? [`${url}/sandbox`] : [])];
    return {
      app_store: createAppStoreClient({
        baseUrls,
        issuerId: 'issuer',
        keyId: 'key',
        privateKey: appleKeys.privateKey,
        bundleId: APP_ID,
        productIds,
      }),
      google_play: createGooglePlayClient({
        baseUrl: url,
        tokenUrl: `${url}/token`,
        clientEmail: 'service@example.test',
        privateKey: googleKeys.privateKey,
        packageName: APP_ID,
        productIds,
        allowsTestPurchases,
      }),
    };
  }

  return mocks;
}
