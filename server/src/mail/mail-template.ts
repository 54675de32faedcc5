import { htmlEscape } from "escape-goat";
import type { MailContent } from "./mail.service";

// Inline styles and a table, because many mail clients drop stylesheets and ignore max-width on a div.
const FONT =
	"font-family:Rubik,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif";
const PARAGRAPH_STYLE =
	"margin:0;font-size:15px;line-height:23px;color:#55504e";
const HIGHLIGHT_STYLES = {
	code: "font-size:32px;line-height:40px;font-weight:600;letter-spacing:5px;text-align:center",
	text: "font-size:16px;line-height:24px;font-weight:500;word-break:break-word",
};

interface MailFields {
	subject: string;
	heading: string;
	introduction: string;
	highlight: string;
	highlightStyle: keyof typeof HIGHLIGHT_STYLES;
	closing: string;
}

/** Renders plain-text `fields` as a mail's text and HTML parts. */
export function renderMail(fields: MailFields): MailContent {
	const { subject, heading, introduction, highlight, closing } = fields;
	return {
		subject,
		text: `${introduction}\n\n${highlight}\n\n${closing}\n\nCratewell\n`,
		html: htmlEscape`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${subject}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#efefef">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px;color:#242120;${FONT}">
<tr><td style="padding:0 28px 16px;font-size:19px;font-weight:600">Cratewell</td></tr>
<tr><td style="padding:28px;border-radius:16px;background:#ffffff">
<h1 style="margin:0 0 8px;font-size:24px;line-height:30px;font-weight:600">${heading}</h1>
<p style="${PARAGRAPH_STYLE}">${introduction}</p>
<p style="margin:20px 0;padding:16px;border-radius:12px;background:#efefef;${HIGHLIGHT_STYLES[fields.highlightStyle]}">${highlight}</p>
<p style="${PARAGRAPH_STYLE}">${closing}</p>
</td></tr>
</table>
</body>
</html>`,
	};
}
