import { Router } from 'express';

import type { ServerContext } from '../context.js';
import { ApiError } from './api-error.js';

export function createHealthRouter({ pool }: ServerContext): Router {
  return Router().get('/health', async (request, response) => {
    try {
      await pool.query('SELECT 1');
    } catch (error) {
      request.log.error({ err: error }, 'health check failed');
      throw new ApiError('serviceUnavailable', 'The database is unreachable');
    }
    response.json({ status: 'ok' });
  });
}
