import { z } from 'zod';
import { nothing } from './fields.ts';
import type { AreaContract } from './route.ts';

export const healthContract = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: '200 while the database answers, else 503',
    access: 'anyone',
    input: nothing,
    output: z.object({ status: z.literal('ok') }),
  },
} as const satisfies AreaContract;
