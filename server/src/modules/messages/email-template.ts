import Mustache from 'mustache';
import type { Organisation } from '../organisations/organisations.tables.ts';
import type { MessageContent } from './messages.tables.ts';

// Mail clients ignore style sheets and most layout properties, so this uses tables and inline styles.
const HTML_TEMPLATE = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>{{subject}}</title></head>
<body style="margin:0;padding:24px 12px;background:#F2F7F4;color:#14211C;font-family:Figtree,'Segoe UI',Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px">
<tr><td style="padding:20px 28px;background:#0B7A63;border-radius:18px 18px 0 0;color:#FFFFFF;font-size:18px;font-weight:700">{{organisationName}}</td></tr>
<tr><td style="padding:28px 28px 14px;background:#FFFFFF;border-radius:0 0 18px 18px;font-size:16px;line-height:24px">
<h1 style="margin:0 0 16px;font-size:22px;line-height:28px">{{subject}}</h1>
{{#paragraphs}}<p style="margin:0 0 14px">{{#lines}}{{.}}<br>{{/lines}}</p>{{/paragraphs}}
{{#action}}<p style="margin:22px 0 14px"><a href="{{url}}" style="display:inline-block;padding:14px 24px;background:#0B7A63;border-radius:14px;color:#FFFFFF;font-weight:600;text-decoration:none">{{label}}</a></p>{{/action}}
</td></tr>
<tr><td style="padding:16px 28px;color:#56675F;font-size:13px;line-height:18px">{{#footerLines}}{{.}}<br>{{/footerLines}}</td></tr>
</table>
</body>
</html>`;

export function renderEmailBody(
  organisation: Organisation,
  subject: string,
  { paragraphs, action }: MessageContent,
): { text: string; html: string } {
  const { name, address, phone, email } = organisation;
  const footerLines = [name, ...address.split('\n'), phone, email].filter(Boolean);
  const actionLines = action ? [`${action.label}: ${action.url}`] : [];
  return {
    text: [...paragraphs, ...actionLines, footerLines.join('\n')].join('\n\n'),
    html: Mustache.render(HTML_TEMPLATE, {
      organisationName: name,
      subject,
      paragraphs: paragraphs.map((paragraph) => ({ lines: paragraph.split('\n') })),
      action,
      footerLines,
    }),
  };
}
