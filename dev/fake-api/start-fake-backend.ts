import { startHttpListener } from '@/dev/backend/http-listener';
import type { Backend } from '@/dev/backend/start-backend';
import { startMailInbox } from '@/dev/mail-inbox/start-mail-inbox';

import { createFakeApi } from './create-fake-api';

export type FakeBackend = Pick<Backend, 'apiUrl' | 'inboxUrl' | 'stop'>;

/** Starts the fake API and an inbox on free loopback ports. It needs no database. */
export async function startFakeBackend(): Promise<FakeBackend> {
  const inbox = await startMailInbox();
  const fakeApi = await startHttpListener(createFakeApi(inbox.addMail));
  return {
    apiUrl: fakeApi.url,
    inboxUrl: inbox.url,
    async stop() {
      await fakeApi.stop();
      await inbox.stop();
    },
  };
}
