import type { TONE_COLORS } from '../brand.js';

/** The wording of a mail, as plain text in display order. Both the text and the HTML part come from it. */
export interface MailContent {
  subject: string;
  badge?: { label: string; tone: keyof typeof TONE_COLORS };
  heading: string;
  summary: string;
  code?: string;
  /** Text written by a user, one element per line. */
  quotedLines?: string[];
  details?: { label: string; value: string }[];
  action?: { label: string; url: string };
  footnotes: string[];
}

export interface RenderedMail {
  subject: string;
  textBody: string;
  htmlBody: string;
}

/** The user on whose behalf a mail is sent. Replies and failure notices go to `address`. */
export interface MailSender {
  name: string;
  address: string;
}
