import { APP_NAME, COLORS, FONT_FAMILY, MONOSPACE_FONT_FAMILY, TONE_COLORS } from '../brand.js';
import { html, type Html } from '../html.js';
import type { MailContent } from './mail.type.js';

// Tables and inline styles, without images: Outlook ignores most layout CSS, and agencies block remote content.
const STYLES = {
  body: `margin:0;background:${COLORS.background}`,
  page: `padding:24px 12px;font-family:${FONT_FAMILY}`,
  card: 'max-width:560px;table-layout:fixed;text-align:left;overflow-wrap:anywhere',
  header: `padding:20px 24px;background:${COLORS.header};border-bottom:4px solid ${COLORS.accent};border-radius:16px 16px 0 0`,
  seal: `width:32px;height:32px;border-radius:16px;background:${COLORS.accent};color:${COLORS.header};font-size:18px;font-weight:700;text-align:center`,
  appName: `padding-left:12px;color:${COLORS.onPrimary};font-size:20px;font-weight:700`,
  content: `padding:28px 24px 16px;background:${COLORS.surface};border:1px solid ${COLORS.border};border-top:0;border-radius:0 0 16px 16px;color:${COLORS.text};font-size:16px;line-height:24px`,
  badge: 'padding:5px 12px;border-radius:14px;font-size:13px;font-weight:700',
  heading: 'margin:0 0 8px;font-size:24px;line-height:30px',
  summary: 'margin:0 0 24px',
  code: `margin:0 0 24px;padding:20px 8px;border-radius:12px;background:${COLORS.primaryTint};color:${COLORS.header};font:700 26px/32px ${MONOSPACE_FONT_FAMILY};letter-spacing:1px;text-align:center`,
  quote: `margin:0 0 24px;padding:12px 16px;border-left:4px solid ${COLORS.accent};background:${COLORS.background}`,
  details: `margin:0 0 24px;border-top:1px solid ${COLORS.border};table-layout:fixed;font-size:14px;line-height:20px`,
  detail: `padding:10px 0;border-bottom:1px solid ${COLORS.border};font-weight:600`,
  detailLabel: `color:${COLORS.secondaryText};font-size:13px;font-weight:400`,
  button: `border-radius:12px;background:${COLORS.primary};text-align:center;mso-padding-alt:14px`,
  buttonLink: `display:block;padding:14px;color:${COLORS.onPrimary};font-weight:700;text-decoration:none`,
  footnote: `margin:0 0 12px;color:${COLORS.secondaryText};font-size:14px;line-height:20px`,
  footer: `padding:16px 24px;color:${COLORS.secondaryText};font-size:12px;line-height:18px;text-align:center`,
};

function renderLayoutTable(style: string, rows: Html[]): Html {
  return html`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${style}">
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells}
        </tr>`,
    )}
  </table>`;
}

function renderBadge({ label, tone }: NonNullable<MailContent['badge']>): Html {
  const style = `${STYLES.badge};background:${TONE_COLORS[tone].tint};color:${TONE_COLORS[tone].text}`;
  return html`<p style="margin:0 0 16px"><span style="${style}">${label}</span></p>`;
}

function renderQuote(lines: string[]): Html {
  return html`<blockquote style="${STYLES.quote}">${lines.map((line) => html`${line}<br />`)}</blockquote>`;
}

function renderDetails(details: NonNullable<MailContent['details']>): Html {
  const rows = details.map(
    ({ label, value }) =>
      html`<td style="${STYLES.detail}">
        <div style="${STYLES.detailLabel}">${label}</div>
        ${value}
      </td>`,
  );
  return renderLayoutTable(STYLES.details, rows);
}

function renderButton({ label, url }: NonNullable<MailContent['action']>): Html {
  return renderLayoutTable('margin:0 0 24px', [
    html`<td style="${STYLES.button}"><a href="${url}" style="${STYLES.buttonLink}">${label}</a></td>`,
  ]);
}

function renderCard({
  badge,
  heading,
  summary,
  code,
  quotedLines,
  details,
  action,
  footnotes,
}: MailContent): Html {
  const logo = renderLayoutTable('', [
    html`<td aria-hidden="true" style="${STYLES.seal}">&#10003;</td>
      <td style="${STYLES.appName}">${APP_NAME}</td>`,
  ]);
  const sections = [
    badge && renderBadge(badge),
    html`<h1 style="${STYLES.heading}">${heading}</h1>`,
    html`<p style="${STYLES.summary}">${summary}</p>`,
    code && html`<p style="${STYLES.code}">${code}</p>`,
    quotedLines && renderQuote(quotedLines),
    details && renderDetails(details),
    action && renderButton(action),
    footnotes.map((footnote) => html`<p style="${STYLES.footnote}">${footnote}</p>`),
  ];
  return renderLayoutTable(STYLES.card, [
    html`<td style="${STYLES.header}">${logo}</td>`,
    html`<td style="${STYLES.content}">${sections}</td>`,
    html`<td style="${STYLES.footer}">${APP_NAME} never asks for your card PIN or password by email.</td>`,
  ]);
}

export function renderMailHtml(content: MailContent): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${content.subject}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="display:none">${content.summary}</div>
        ${renderLayoutTable('', [html`<td align="center" style="${STYLES.page}">${renderCard(content)}</td>`])}
      </body>
    </html>`.markup;
}
