import { Router } from 'express';
import { z } from 'zod';

import { formatSignInToken, parseSignInToken } from '../auth/sign-in-token.js';
import { APP_NAME } from '../brand.js';
import { renderLinkPage } from './link-page.js';
import { getDownloadAppUrl, getSignInAppUrl } from './link-urls.js';

const signInQuerySchema = z.object({ token: z.string().transform(parseSignInToken) });
const downloadQuerySchema = z.object({ packageId: z.guid(), sha256: z.hash('sha256') });

const INCOMPLETE_LINK_PAGE = renderLinkPage({
  heading: 'This link is incomplete',
  summary: 'Some mail programs shorten or change links. Go back to the email and copy the whole link.',
  hint: `If the email has a sign-in code or an attached PDF, you can use that in ${APP_NAME} instead.`,
});

function renderSignInPage(token: string): string {
  return renderLinkPage({
    heading: 'Finish signing in',
    summary: 'Continue on the phone or tablet where you asked to sign in.',
    appUrl: getSignInAppUrl(token),
    hint: 'Reading this on another device? Type this code in the app.',
    code: formatSignInToken(token),
  });
}

function renderDownloadPage(appUrl: string): string {
  return renderLinkPage({
    heading: 'Open your document',
    summary: `${APP_NAME} downloads the document and checks its signatures on your device.`,
    appUrl,
    hint: `Use a phone or tablet that has ${APP_NAME}, and sign in with the address that received the email.`,
  });
}

/** Mail scanners follow links, so these pages never read or change stored data. */
export function createLinkRouter(): Router {
  const router = Router();

  router.get('/sign-in', (request, response) => {
    const token = signInQuerySchema.safeParse(request.query).data?.token;
    if (token) response.send(renderSignInPage(token));
    else response.status(400).send(INCOMPLETE_LINK_PAGE);
  });

  router.get('/download', (request, response) => {
    const target = downloadQuerySchema.safeParse(request.query).data;
    if (target) response.send(renderDownloadPage(getDownloadAppUrl(target)));
    else response.status(400).send(INCOMPLETE_LINK_PAGE);
  });

  return router;
}
