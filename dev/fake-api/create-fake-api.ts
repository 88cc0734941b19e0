import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { ZodError } from 'zod';

import { createAuthRouter, createUserRouter } from './account.routes';
import type { FakeApiContext } from './accounts';
import { createBillingRouter } from './billing.routes';
import { createFaultRouter } from './fault.routes';
import { createPackageRouter } from './package.routes';
import { Refusal } from './refusal';

/** HTTP clients silently repeat a request that fails on a reused connection, which would hide a drop fault. */
const disableKeepAlive: RequestHandler = (_request, response, next) => {
  response.set('Connection', 'close');
  next();
};

const sendRefusal: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  const isMalformedRequest = error instanceof ZodError || error instanceof SyntaxError;
  const refusal = isMalformedRequest ? new Refusal('invalidRequest', error.message) : error;
  if (refusal instanceof Refusal) {
    response.status(refusal.httpStatus).json({ code: refusal.code, message: refusal.message });
  } else {
    next(error);
  }
};

/** An in-memory implementation of server/openapi.yaml, without its rate limits, quota and link pages. */
export function createFakeApi(deliverMail: FakeApiContext['deliverMail']): Express {
  const context: FakeApiContext = { accountsByEmail: new Map(), deliverMail };
  return express()
    .use(disableKeepAlive, cors({ exposedHeaders: ['ETag'] }))
    .use(express.json(), express.raw({ type: 'application/pdf', limit: '100mb' }))
    .use(createFaultRouter())
    .get('/health', (_request, response) => response.json({ status: 'ok' }))
    .use('/auth', createAuthRouter(context))
    .use('/me', createUserRouter(context))
    .use('/packages', createPackageRouter(context))
    .use('/billing', createBillingRouter(context))
    .use((_request, _response, next) => next(new Refusal('notFound')))
    .use(sendRefusal);
}
