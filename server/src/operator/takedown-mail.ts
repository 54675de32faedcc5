import type { MailContent } from "../mail/mail.service";
import { renderMail } from "../mail/mail-template";
import type { TakedownNotice } from "./takedown-mail.job";

export function buildTakedownMail({
	title,
	artist,
}: TakedownNotice): MailContent {
	return renderMail({
		subject: "A track was removed from your Cratewell library",
		heading: "We removed a track",
		introduction:
			"We took this track down, so it is no longer in your library:",
		highlight: `“${title}” by ${artist}`,
		highlightStyle: "text",
		closing:
			"Cratewell is only for music that you own or have the right to use. The track can't be restored, and the rest of your library is unchanged. If you think this is a mistake, contact the people who run your Cratewell service.",
	});
}
