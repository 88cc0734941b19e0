import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';

import { startHttpListener } from '@/dev/backend/http-listener';
import { REPOSITORY_ROOT, runExpo } from '@/dev/checks/run-expo';

const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/preview');

/** Playwright's global setup. Unless `PREVIEW_URL` names a running preview, it exports one and serves it. */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'cachet-sign-preview-'));
  runExpo(['export', '--no-minify', '--output-dir', exportDirectory], PREVIEW_DIRECTORY);
  const listener = await startHttpListener(
    express()
      .use(express.static(exportDirectory))
      .use((_request, response) => response.sendFile('index.html', { root: exportDirectory })),
  );
  process.env.PREVIEW_URL = listener.url;
  return async () => {
    await listener.stop();
    rmSync(exportDirectory, { recursive: true });
  };
}
