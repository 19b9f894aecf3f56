import type { Config } from '../config';
import { APP_STORE_SANDBOX_URL, APP_STORE_URL, createAppStoreClient } from './app-store';
import { createGooglePlayClient, GOOGLE_PLAY_URL, GOOGLE_TOKEN_URL } from './google-play';
import type { StoreClients } from './store-client';

export function createStoreClients({
  appStore,
  googlePlay,
  ALLOW_TEST_PURCHASES,
}: Config): StoreClients {
  return {
    app_store:
      appStore &&
      createAppStoreClient({
        baseUrls: ALLOW_TEST_PURCHASES ? [APP_STORE_URL, APP_STORE_SANDBOX_URL] : [APP_STORE_URL],
        issuerId: appStore.APP_STORE_ISSUER_ID,
        keyId: appStore.APP_STORE_KEY_ID,
        privateKey: appStore.APP_STORE_PRIVATE_KEY,
        bundleId: appStore.APP_STORE_BUNDLE_ID,
        productIds: appStore.APP_STORE_PRODUCT_IDS,
      }),
    google_play:
      googlePlay &&
      createGooglePlayClient({
        baseUrl: GOOGLE_PLAY_URL,
        tokenUrl: GOOGLE_TOKEN_URL,
        clientEmail: googlePlay.GOOGLE_PLAY_CLIENT_EMAIL,
        privateKey: googlePlay.GOOGLE_PLAY_PRIVATE_KEY,
        packageName: googlePlay.GOOGLE_PLAY_PACKAGE_NAME,
        productIds: googlePlay.GOOGLE_PLAY_PRODUCT_IDS,
        allowsTestPurchases: ALLOW_TEST_PURCHASES,
      }),
  };
}
