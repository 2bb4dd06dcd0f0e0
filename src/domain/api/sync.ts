import { z } from 'zod';

import { timestampSchema } from '../days';
import type { Endpoint } from './endpoint';
import { MAX_PULL_RECORD_COUNT } from './limits';

const recordKeySchema = z.object({ table: z.string(), id: z.string() });

/** Checks types only. The server checks values per record, so one refusal blocks no other. */
const recordVersionSchema = recordKeySchema.extend({
  updatedAt: z.string(),
  data: z.record(z.string(), z.unknown()).nullable(),
});

const refusalSchema = recordKeySchema.extend({
  reason: z.enum(['invalidKey', 'invalidTimestamp', 'tooLarge', 'tooDeep', 'accountFull']),
});

export type Refusal = z.infer<typeof refusalSchema>;

const syncReplySchema = z.object({
  userId: z.string(),
  /** Changes when the operator restores a backup, which invalidates every `since`. */
  epoch: z.string(),
  serverTime: timestampSchema,
});

export const SYNC_ENDPOINTS = {
  pushRecords: {
    method: 'POST',
    path: '/sync/push',
    summary: 'Store upserts and tombstones; the newest updatedAt wins',
    access: 'data',
    input: {
      location: 'body',
      schema: z.object({
        /** The account that the records belong to, in case the session changed meanwhile. */
        userId: z.string(),
        /** The device's IANA time zone. It determines the week that friends see. */
        timeZone: z.string().max(64),
        records: z.array(recordVersionSchema),
      }),
    },
    /** A pushed record that is in neither list is stored. */
    reply: syncReplySchema.extend({
      winners: z.array(recordVersionSchema),
      refusals: z.array(refusalSchema),
    }),
  },
  pullRecords: {
    method: 'GET',
    path: '/sync/pull',
    summary: 'Get one page of the records stored after a cursor',
    access: 'data',
    input: {
      location: 'query',
      schema: z.object({
        /** The `nextSince` of the previous page. Omit it to start from the first record. */
        since: timestampSchema.optional(),
        limit: z.coerce.number<number>().int().min(1).max(MAX_PULL_RECORD_COUNT).optional(),
      }),
    },
    reply: syncReplySchema.extend({
      records: z.array(recordVersionSchema),
      nextSince: timestampSchema,
      /** The number of records after this page; 0 on the last page. */
      remainingCount: z.number().int(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
