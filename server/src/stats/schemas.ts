import { IANAZone } from 'luxon';
import { z } from 'zod';

export const StatsQuerySchema = z.strictObject({
  range: z
    .enum(['week', 'month', 'year'])
    .default('week')
    .describe('The last 7, 30 or 365 days, including today.'),
  timeZone: z
    .string()
    .max(64)
    .refine((name) => IANAZone.isValidZone(name), { error: 'Expected an IANA time zone name' })
    .default('UTC'),
});

export const StatsSchema = z
  .object({
    minutes: z.int(),
    wordsRead: z.int(),
    storiesFinished: z.int(),
    days: z.array(z.object({ date: z.string(), minutes: z.int() })),
    weeks: z.array(z.object({ startDate: z.string().describe('A Monday.'), minutes: z.int() })),
    topFandoms: z.array(z.object({ name: z.string(), minutes: z.int() })),
  })
  .meta({ id: 'Stats' });

export type StatsQuery = z.infer<typeof StatsQuerySchema>;
export type Stats = z.infer<typeof StatsSchema>;
