import { startMailInbox } from './start-mail-inbox';

it.each([
  ['http://localhost:8082', true],
  ['https://site.example', false],
])('lets a page from %s read the mail: %s', async (origin, isAllowed) => {
  const inbox = await startMailInbox();

  const response = await fetch(`${inbox.url}/mails`, { headers: { Origin: origin } });
  await inbox.stop();

  expect(response.headers.has('Access-Control-Allow-Origin')).toBe(isAllowed);
});
