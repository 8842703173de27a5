import type { Handlers } from '@lintel/core/contract/handlers';
import type { healthEndpoints } from '@lintel/core/contract/health';
import type { ServerContext } from '../../context';

export const healthHandlers: Handlers<ServerContext, typeof healthEndpoints> = {
  getHealth: async ({ pool }) => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  },
};
