import { z } from 'zod';

import { waitUntil } from '@/dev/backend/wait-until';

const inboxAttachmentSchema = z.object({
  filename: z.string(),
  contentType: z.string(),
  sizeBytes: z.number(),
  /** Relative to the inbox's URL. */
  path: z.string(),
});

const inboxMailSchema = z.object({
  id: z.string(),
  receivedAt: z.iso.datetime(),
  to: z.string(),
  replyTo: z.string().nullable(),
  subject: z.string(),
  text: z.string(),
  attachments: z.array(inboxAttachmentSchema),
});

export type InboxAttachment = z.infer<typeof inboxAttachmentSchema>;
export type InboxMail = z.infer<typeof inboxMailSchema>;

async function fetchFromInbox(url: string): Promise<Response> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response;
}

/** Newest first. `to` restricts the list to one recipient. */
export async function listMails(inboxUrl: string, to?: string): Promise<InboxMail[]> {
  const query = to === undefined ? '' : `?to=${encodeURIComponent(to)}`;
  const response = await fetchFromInbox(`${inboxUrl}/mails${query}`);
  return z.array(inboxMailSchema).parse(await response.json());
}

/** Resolves with the newest matching mail, as soon as there is one. */
export function waitForMail(
  inboxUrl: string,
  to: string,
  predicate: (mail: InboxMail) => boolean = () => true,
): Promise<InboxMail> {
  return waitUntil(`a mail to ${to}`, async () => (await listMails(inboxUrl, to)).find(predicate));
}

export async function fetchAttachment(inboxUrl: string, attachment: InboxAttachment): Promise<Uint8Array> {
  const response = await fetchFromInbox(inboxUrl + attachment.path);
  return new Uint8Array(await response.arrayBuffer());
}

export function findSignInCode(mail: InboxMail): string | undefined {
  return /^\w{4}-\w{4}-\w{4}$/m.exec(mail.text)?.[0];
}

export function getSignInCode(mail: InboxMail): string {
  const code = findSignInCode(mail);
  if (!code) throw new Error(`Mail "${mail.subject}" contains no sign-in code`);
  return code;
}

/** Returns the parameters of a package mail's download link. */
export function findDownloadTarget(mail: InboxMail): { packageId: string; sha256: string } | undefined {
  const [, packageId, sha256] = /\/download\?packageId=([\w-]+)&sha256=(\w+)/.exec(mail.text) ?? [];
  return packageId && sha256 ? { packageId, sha256 } : undefined;
}
