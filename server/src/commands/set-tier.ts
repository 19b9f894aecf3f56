import { z } from 'zod';

import { setGrantedTier } from '../account/repository';
import { TierSchema } from '../account/schemas';
import { EmailSchema } from '../auth/schemas';
import { DatabaseConfigSchema, parseVariables } from '../config';
import { openDatabase } from '../database/connection';
import { exitWithError } from '../lifecycle';

try {
  const { data: parameters } = z.tuple([EmailSchema, TierSchema]).safeParse(process.argv.slice(2));
  if (!parameters) throw new Error('Usage: npm run set-tier -- EMAIL free|unlimited');
  const [email, tier] = parameters;
  const database = openDatabase(parseVariables(DatabaseConfigSchema, process.env).DATABASE_URL);
  if (!(await setGrantedTier(database, email, tier))) {
    throw new Error(
      `No account has the address ${email}. An account is created at its first sign-in.`,
    );
  }
  await database.$client.end();
  console.log(`Set the tier of ${email} to ${tier}.`);
} catch (error) {
  exitWithError(error);
}
