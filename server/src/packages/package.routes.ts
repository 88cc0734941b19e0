import { pipeline } from 'node:stream/promises';

import { Router, type Request, type Response } from 'express';

import { authenticateUser } from '../auth/authenticate.js';
import type { ServerContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { ApiSchemas } from '../http/api-schemas.js';
import { createFileReadStream } from './file-chunk.repository.js';
import { findReadableFile } from './file.repository.js';
import { sendPackage } from './send.service.js';
import { uploadFile } from './upload.service.js';

type FileRequest = Request<{ id: string }, unknown, unknown, { sha256?: string }>;
type SendRequest = Request<{ id: string }, unknown, ApiSchemas['SendRequest']>;

export function createPackageRouter(context: ServerContext): Router {
  const router = Router();

  router.put('/:id/file', async (request: FileRequest, response: Response<ApiSchemas['FileVersion']>) => {
    const user = await authenticateUser(context, request);
    const contentLength = request.get('Content-Length');
    const version = await uploadFile(context, {
      packageId: request.params.id,
      uploaderId: user.id,
      // The request stays open after a refusal, so that the client can receive the error response.
      body: request.iterator({ destroyOnReturn: false }),
      declaredSizeBytes: contentLength === undefined ? undefined : Number(contentLength),
      expectedSha256: request.query.sha256,
    });
    response.json(version);
  });

  router.get('/:id/file', async (request: FileRequest, response) => {
    const user = await authenticateUser(context, request);
    const packageId = request.params.id;
    const file = await findReadableFile(context.pool, user, { packageId, sha256: request.query.sha256 });
    if (!file) throw new ApiError('notFound', `The caller has no such version of package ${packageId}`);

    response
      .attachment(`${packageId}.pdf`)
      .set({ 'Content-Length': file.sizeBytes, ETag: `"${file.sha256}"` });
    await pipeline(createFileReadStream(context.pool, file), response);
  });

  router.post('/:id/send', async (request: SendRequest, response: Response<ApiSchemas['SendReceipt']>) => {
    const user = await authenticateUser(context, request);
    const { id, sha256, recipients, delivery, queuedAt } = await sendPackage(context, {
      sender: user,
      packageId: request.params.id,
      idempotencyKey: request.get('Idempotency-Key'),
      request: request.body,
    });
    response.status(202).json({ id, sha256, recipients, delivery, queuedAt: queuedAt.toISOString() });
  });

  return router;
}
