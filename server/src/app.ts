import { fileURLToPath } from 'node:url';

import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import helmet from 'helmet';

import { createAuthRouter } from './auth/auth.routes.js';
import { createBillingRouter } from './billing/billing.routes.js';
import type { ServerContext } from './context.js';
import { ApiError } from './http/api-error.js';
import { handleError } from './http/error-handler.js';
import { createHealthRouter } from './http/health.routes.js';
import { createRequestLogger } from './http/request-logger.js';
import { createLinkRouter } from './links/link.routes.js';
import { createPackageRouter } from './packages/package.routes.js';
import { createUserRouter } from './users/user.routes.js';

const OPENAPI_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));
/** Monitors and mail scanners send HEAD, which the validator refuses. The link pages validate their own query. */
const UNVALIDATED_PATH_PATTERN = /^\/(health$|links\/)/;

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('notFound', `No route matches ${request.method} ${request.path}`);
};

export function createApp(context: ServerContext): Express {
  const { CORS_ORIGINS, TRUSTED_PROXY_COUNT } = context.config;
  const app = express();
  app.set('trust proxy', TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(
    cors({
      origin: CORS_ORIGINS.includes('*') ? '*' : CORS_ORIGINS,
      exposedHeaders: ['ETag', 'Retry-After'],
    }),
  );
  app.use(disableCaching);
  app.use(express.json());
  app.use(
    createOpenApiValidator({
      apiSpec: OPENAPI_PATH,
      fileUploader: false,
      ignorePaths: UNVALIDATED_PATH_PATTERN,
    }),
  );

  app.use(createHealthRouter(context));
  app.use('/auth', createAuthRouter(context));
  app.use('/me', createUserRouter(context));
  app.use('/packages', createPackageRouter(context));
  app.use('/billing', createBillingRouter(context));
  app.use('/links', createLinkRouter());

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
