import { request as createHttpRequest, type ClientRequest } from 'node:http';

import supertest from 'supertest';

import type { ApiSchemas } from '../../src/http/api-schemas.js';
import { createPdfBytes, PACKAGE_ID, RECIPIENT_EMAIL } from './test-data.js';

const FILE_PATH = `/packages/${PACKAGE_ID}/file`;

/** A signed-in client. Its package requests concern PACKAGE_ID. */
export function createTestClient(serverUrl: string, sessionToken: string) {
  const http = supertest.agent(serverUrl).auth(sessionToken, { type: 'bearer' });
  return {
    http,
    sessionToken,
    uploadFile: (bytes = createPdfBytes()) => http.put(FILE_PATH).type('application/pdf').send(bytes),
    downloadFile: (sha256?: string) => http.get(FILE_PATH).query({ sha256 }),
    sendPackage: (request: Partial<ApiSchemas['SendRequest']> = {}) =>
      http.post(`/packages/${PACKAGE_ID}/send`).send({ recipients: [RECIPIENT_EMAIL], ...request }),
    orderPlan: (planId: string) => http.post('/billing/orders').send({ planId }),
    /** Starts an upload without a Content-Length. The test writes its body. */
    openUploadStream: (): ClientRequest =>
      createHttpRequest(serverUrl + FILE_PATH, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${sessionToken}`, 'Content-Type': 'application/pdf' },
      }),
  };
}
