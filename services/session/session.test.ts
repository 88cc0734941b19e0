import { waitUntil } from '@/dev/backend/wait-until';
import { setApiFault } from '@/dev/fake-api/fault-client';
import { type FakeBackend, startFakeBackend } from '@/dev/fake-api/start-fake-backend';
import { getSignInCode, waitForMail } from '@/dev/mail-inbox/inbox-client';
import { createTestAdapters } from '@/dev/testing/test-adapters';
import { formatAuthorization } from '@/services/api/api-client';
import { type AppContext, createAppContext } from '@/services/app-context';

import { changeDisplayName, continueOffline, signOut } from './account';
import { getSessionStatus } from './session-status';
import { markTokenRejected, readSessionToken } from './session-token';
import { requestSignInLink, verifySignInToken } from './sign-in';

const EMAIL = 'alex.kim@example.gov';

let backend: FakeBackend;
let context: AppContext;

beforeEach(async () => {
  backend = await startFakeBackend();
  context = await createAppContext(createTestAdapters({ apiBaseUrl: backend.apiUrl }));
});

afterEach(() => backend.stop());

const getStatus = ({ deviceStores } = context) => getSessionStatus(deviceStores.session.getValue());
const readMailedCode = async (email: string) => getSignInCode(await waitForMail(backend.inboxUrl, email));

async function signIn(): Promise<void> {
  await requestSignInLink(context, EMAIL);
  await verifySignInToken(context, await readMailedCode(EMAIL));
  await changeDisplayName(context, 'Alex Kim');
}

async function receiveUnauthorizedResponse(): Promise<void> {
  await setApiFault(backend.apiUrl, { mode: 'refuse', code: 'unauthorized', requestCount: 1 });
  await context.api.GET('/me');
}

describe('signing in', () => {
  it('asks a new user for a name', async () => {
    await requestSignInLink(context, ' Alex.Kim@Example.gov ');

    await verifySignInToken(context, await readMailedCode(EMAIL));

    expect(getStatus()).toBe('needsName');
  });

  it('keeps the session across a restart', async () => {
    await signIn();

    expect(getStatus(await createAppContext(context))).toBe('signedIn');
  });

  it('refuses a token when this device requested none', async () => {
    await expect(verifySignInToken(context, 'ABCD-EFGH-JKMN')).rejects.toMatchObject({
      code: 'signInAddressMismatch',
    });
  });

  it('refuses a token for another address than the requested one', async () => {
    await requestSignInLink(context, 'sam.lee@example.gov');
    await requestSignInLink(context, EMAIL);

    await expect(
      verifySignInToken(context, await readMailedCode('sam.lee@example.gov')),
    ).rejects.toMatchObject({
      code: 'invalidToken',
    });
  });
});

describe('a 401 response', () => {
  beforeEach(signIn);

  it('expires the session', async () => {
    await receiveUnauthorizedResponse();

    expect(getStatus()).toBe('expired');
  });

  it('does not interrupt a user who chose to continue offline', async () => {
    await continueOffline(context);

    await receiveUnauthorizedResponse();

    expect(getStatus()).toBe('signedIn');
  });

  it("is ignored when it answers an earlier session's request", async () => {
    await markTokenRejected(context, 'earlier-token');

    expect(getStatus()).toBe('signedIn');
  });
});

describe('signing out', () => {
  beforeEach(signIn);

  it('deletes the session token', async () => {
    await signOut(context);

    expect(await readSessionToken(context)).toBeNull();
  });

  it('revokes the token on the server', async () => {
    const headers = { Authorization: formatAuthorization(String(await readSessionToken(context))) };

    await signOut(context);

    const httpStatus = await waitUntil('the revocation', async () => {
      const { response } = await context.api.GET('/me', { headers });
      return !response.ok && response.status;
    });
    expect(httpStatus).toBe(401);
  });

  it('is not undone by a late response to a name change', async () => {
    context.api.use({
      onResponse: ({ request }) => (request.method === 'PATCH' ? signOut(context) : undefined),
    });

    await changeDisplayName(context, 'Alex J. Kim');

    expect(context.deviceStores.session.getValue().user).toBeNull();
  });

  it('does not wait for the server', async () => {
    const api = { ...context.api, DELETE: () => new Promise<never>(() => undefined) };

    await signOut({ ...context, api });

    expect(getStatus()).toBe('signedOut');
  });

  it('succeeds when the server is unreachable', async () => {
    await setApiFault(backend.apiUrl, { mode: 'dropRequest' });

    await signOut(context);

    expect(getStatus()).toBe('signedOut');
  });
});
