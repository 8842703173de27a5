import escapeHtml from 'escape-html';
import type { MailMessage } from '../context';

/** Plain text throughout; `renderMail` escapes it. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A one-time code, shown large. */
  code?: string;
  link?: { label: string; url: string };
  /** Why the recipient got this mail. */
  footer: string;
}

// Mail clients drop style sheets, so styles are inline and the layout is a table.
const STYLES = {
  body: 'margin:0;padding:28px 16px;background:#fafafa;color:#0f172a;font-family:Inter,-apple-system,Segoe UI,Helvetica,Arial,sans-serif',
  table: 'width:100%;max-width:480px;margin:0 auto;border-collapse:separate',
  brand: 'padding:0 4px 16px;font-size:20px;font-weight:800;color:#4f46e5',
  card: 'padding:28px;background:#ffffff;border:1px solid #e8e9ed;border-radius:18px',
  heading: 'margin:0;font-size:20px;font-weight:800',
  paragraph: 'margin:12px 0 0;font-size:15px;line-height:22px',
  code: 'margin:20px 0 0;padding:16px;background:#eef0ff;border-radius:14px;color:#4f46e5;font-size:32px;font-weight:800;letter-spacing:8px;text-align:center',
  link: 'display:inline-block;margin-top:20px;padding:14px 20px;background:#4f46e5;border-radius:14px;color:#ffffff;font-size:15px;font-weight:700;text-decoration:none',
  footer: 'padding:16px 4px 0;color:#5b6a80;font-size:13px;line-height:19px',
};

function renderHtml({ subject, heading, paragraphs, code, link, footer }: MailContent): string {
  const blocks = [
    `<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>`,
    ...paragraphs.map((text) => `<p style="${STYLES.paragraph}">${escapeHtml(text)}</p>`),
    code && `<p style="${STYLES.code}">${escapeHtml(code)}</p>`,
    link &&
      `<a href="${escapeHtml(link.url)}" style="${STYLES.link}">${escapeHtml(link.label)}</a>`,
  ];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.body}">
<table role="presentation" style="${STYLES.table}">
<tr><td style="${STYLES.brand}">Lintel</td></tr>
<tr><td style="${STYLES.card}">${blocks.filter(Boolean).join('\n')}</td></tr>
<tr><td style="${STYLES.footer}">${escapeHtml(footer)}</td></tr>
</table>
</body>
</html>`;
}

function renderText({ heading, paragraphs, code, link, footer }: MailContent): string {
  return [heading, ...paragraphs, code, link && `${link.label}: ${link.url}`, footer]
    .filter(Boolean)
    .join('\n\n');
}

export function renderMail(to: string, content: MailContent): MailMessage {
  return { to, subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
