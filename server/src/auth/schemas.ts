import { z } from 'zod';

import { AccountDetailsSchema } from '../account/schemas';

export const EmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

export const CodeRequestSchema = z.strictObject({ email: EmailSchema });

export const VerifyRequestSchema = z.strictObject({
  email: EmailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/),
});

export const RefreshRequestSchema = z.strictObject({ refreshToken: z.string().min(1).max(100) });

export const TokenReplySchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), account: AccountDetailsSchema })
  .meta({ id: 'TokenReply' });

export type TokenReply = z.infer<typeof TokenReplySchema>;
