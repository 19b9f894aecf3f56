import { z } from 'zod';

export const ReceiptSchema = z
  .strictObject({
    store: z.enum(['app_store', 'google_play']),
    receipt: z
      .string()
      .regex(/^\w[\w.:-]*$/)
      .max(2_000)
      .describe('An App Store transaction id, or a Google Play purchase token.'),
  })
  .meta({ id: 'Receipt' });

export type Receipt = z.infer<typeof ReceiptSchema>;
export type Store = Receipt['store'];
