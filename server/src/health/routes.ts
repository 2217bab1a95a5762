import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/db/database';
import { defineRoute } from '@/http/route';

const getHealth = defineRoute(
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can query its database',
    request: z.object({}),
    response: z.object({ status: z.literal('ok') }),
    errors: ['unavailable'],
  },
  async (_input, database: Database) => {
    await database.execute(sql`SELECT 1`);
    return { status: 'ok' as const };
  },
);

export const HEALTH_ROUTES = [getHealth];
