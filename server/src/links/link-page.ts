import { APP_NAME, COLORS, FONT_FAMILY, MONOSPACE_FONT_FAMILY } from '../brand.js';
import { html, type Html } from '../html.js';

interface LinkPageContent {
  heading: string;
  summary: string;
  appUrl?: string;
  hint: string;
  code?: string;
}

const STYLE_SHEET: Html = {
  markup: `
    :root {
      color-scheme: light dark;
      --header-start: ${COLORS.header}; --header-end: ${COLORS.primary};
      --primary: ${COLORS.primary}; --on-primary: ${COLORS.onPrimary}; --tint: ${COLORS.primaryTint};
      --background: ${COLORS.background}; --surface: ${COLORS.surface}; --border: ${COLORS.border};
      --text: ${COLORS.text}; --secondary-text: ${COLORS.secondaryText};
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --header-start: #0B1A33; --header-end: #14325F;
        --primary: #8DB8F5; --on-primary: #0B1220; --tint: #1B2C49;
        --background: #0B1220; --surface: #151F32; --border: #27344B;
        --text: #F1F5F9; --secondary-text: #A5B4C8;
      }
    }
    * { box-sizing: border-box; margin: 0; }
    body { background: var(--background); color: var(--text); font: 1rem/1.5 ${FONT_FAMILY}; text-align: center; }
    header {
      padding: 48px 16px 88px; background: linear-gradient(var(--header-start), var(--header-end));
      color: ${COLORS.onPrimary}; font-size: 1.25rem; font-weight: 700;
    }
    svg { display: block; margin: 0 auto 12px; }
    main {
      width: min(440px, 100% - 32px); margin: -56px auto 32px; padding: 32px 24px 24px;
      background: var(--surface); border: 1px solid var(--border); border-radius: 20px;
      box-shadow: 0 12px 32px rgb(15 23 42 / 10%);
    }
    h1 { margin-bottom: 8px; font-size: 1.5rem; line-height: 1.25; }
    p { color: var(--secondary-text); }
    a {
      display: block; margin-top: 24px; padding: 14px; border-radius: 12px;
      background: var(--primary); color: var(--on-primary); font-weight: 700; text-decoration: none;
    }
    a:active { opacity: 0.8; }
    a:focus-visible { outline: 3px solid ${COLORS.accent}; outline-offset: 2px; }
    .hint { margin-top: 24px; padding-top: 20px; border-top: 1px solid var(--border); font-size: 0.875rem; }
    code {
      display: block; margin-top: 12px; padding: 16px 8px; border-radius: 12px; background: var(--tint);
      font: 700 1.5rem/1.25 ${MONOSPACE_FONT_FAMILY}; letter-spacing: 1px; user-select: all;
    }`,
};

const SEAL_ICON = html`<svg width="80" height="80" viewBox="0 0 100 100" aria-hidden="true">
  <path
    d="M59.6 8.1A11 11 0 0 1 76.8 16.4A11 11 0 0 1 88.7 31.3A11 11 0 0 1 93 50A11 11 0 0 1 88.7 68.7A11 11 0 0 1 76.8 83.6A11 11 0 0 1 59.6 91.9A11 11 0 0 1 40.4 91.9A11 11 0 0 1 23.2 83.6A11 11 0 0 1 11.3 68.7A11 11 0 0 1 7 50A11 11 0 0 1 11.3 31.3A11 11 0 0 1 23.2 16.4A11 11 0 0 1 40.4 8.1A11 11 0 0 1 59.6 8.1Z"
    fill="${COLORS.accent}"
  />
  <g fill="none" stroke="${COLORS.header}" stroke-linecap="round" stroke-linejoin="round">
    <circle cx="50" cy="50" r="34" stroke-width="1.5" stroke-opacity="0.3" />
    <path
      d="M54 39C56 31 47 29 40 36C33 43 29 58 37 61C43 63 49 55 53 49C52 55 53 59 57 57C60 55 61 52 63 53C65 55 67 56 72 52"
      stroke-width="4"
    />
    <path d="M38 69C46 67 55 66 65 66" stroke-width="2.5" />
  </g>
</svg>`;

export function renderLinkPage({ heading, summary, appUrl, hint, code }: LinkPageContent): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${heading} · ${APP_NAME}</title>
        <style>
          ${STYLE_SHEET}
        </style>
      </head>
      <body>
        <header>${SEAL_ICON}${APP_NAME}</header>
        <main>
          <h1>${heading}</h1>
          <p>${summary}</p>
          ${appUrl && html`<a href="${appUrl}">Open ${APP_NAME}</a>`}
          <p class="hint">${hint}</p>
          ${code && html`<code>${code}</code>`}
        </main>
      </body>
    </html>`.markup;
}
