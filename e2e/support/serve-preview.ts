import path from 'node:path';

import express from 'express';

import { startHttpListener } from '@/dev/backend/http-listener';
import { REPOSITORY_ROOT, runExpo } from '@/dev/checks/run-expo';

const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/preview');
const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** Playwright's global setup. Unless `PREVIEW_URL` names a running preview, it exports one and serves it. */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  runExpo(['export', '--no-minify'], PREVIEW_DIRECTORY);
  const listener = await startHttpListener(
    express()
      .use(express.static(EXPORT_DIRECTORY))
      .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY })),
  );
  process.env.PREVIEW_URL = listener.url;
  return listener.stop;
}
