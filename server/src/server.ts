import { createSmtpMailer } from './auth/mailer';
import { createStoreClients } from './billing/configure-stores';
import { parseConfig } from './config';
import { openDatabase } from './database/connection';
import { exitWithError, startServer } from './lifecycle';

try {
  const config = parseConfig(process.env);
  await startServer(
    {
      database: openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      storeClients: createStoreClients(config),
      getTime: Date.now,
      tokenSecret: config.TOKEN_SECRET,
      log: { level: config.LOG_LEVEL },
      recordLimit: config.ACCOUNT_RECORD_LIMIT,
      allowedOrigins: config.ALLOWED_ORIGINS,
      trustedProxies: config.TRUSTED_PROXIES,
      webDirectory: config.WEB_DIRECTORY,
    },
    { host: config.HOST, port: config.PORT },
  );
} catch (error) {
  exitWithError(error);
}
