import { APP_NAME } from '../brand.js';
import { renderMailHtml } from './mail-html.js';
import type { MailContent, RenderedMail } from './mail.type.js';

function renderMailText({
  heading,
  summary,
  code,
  quotedLines,
  details,
  action,
  footnotes,
}: MailContent): string {
  const paragraphs = [
    heading,
    summary,
    code,
    quotedLines?.map((line) => `> ${line}`).join('\n'),
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}:\n${action.url}`,
    ...footnotes,
    `-- \n${APP_NAME}\n`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function renderMail(content: MailContent): RenderedMail {
  return { subject: content.subject, textBody: renderMailText(content), htmlBody: renderMailHtml(content) };
}
