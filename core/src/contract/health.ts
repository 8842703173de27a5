import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { emptySchema } from './schemas';

export const healthEndpoints = {
  getHealth: {
    summary: 'Responds with 200 when the server and its database are ready.',
    method: 'GET',
    path: '/health',
    access: 'public',
    input: emptySchema,
    output: z.object({ status: z.literal('ok') }),
  },
} as const satisfies EndpointTable;
