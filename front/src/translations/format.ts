import { ApiError } from "@cratewell/api/api-error";
import type { Track } from "@cratewell/models/track";
import { intlFormat } from "date-fns/intlFormat";
import { millisecondsToHours } from "date-fns/millisecondsToHours";
import { millisecondsToMinutes } from "date-fns/millisecondsToMinutes";
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";
import { t } from "i18next";
import { isolateDirection } from "./text-direction";

const BYTE_UNITS = ["B", "kB", "MB", "GB", "TB"];
const MAX_QUOTED_LENGTH = 36;

function splitDuration(durationMs: number) {
	return {
		hours: millisecondsToHours(durationMs),
		minutes: millisecondsToMinutes(durationMs) % 60,
		seconds: millisecondsToSeconds(durationMs) % 60,
	};
}

/** "2:31" or "1:02:31". */
export function formatClockTime(durationMs: number): string {
	const { hours, minutes, seconds } = splitDuration(Math.max(0, durationMs));
	const padNumber = (value: number) => String(value).padStart(2, "0");
	return hours > 0
		? `${hours}:${padNumber(minutes)}:${padNumber(seconds)}`
		: `${minutes}:${padNumber(seconds)}`;
}

/** "48 sec", "42 min" or "1 hr 5 min". */
export function formatDuration(durationMs: number): string {
	const { hours, minutes, seconds } = splitDuration(durationMs);
	const minutesText = t("common.minutes", { value: minutes });
	if (hours > 0)
		return `${t("common.hours", { value: hours })} ${minutesText}`;
	return minutes > 0 ? minutesText : t("common.seconds", { value: seconds });
}

/** "Feb 8, 2027". */
export function formatDate(isoTime: string): string {
	return intlFormat(isoTime, {
		year: "numeric",
		month: "short",
		day: "numeric",
	});
}

/** Decimal units with three significant digits: "17.7 kB", "1 GB". */
export function formatBytes(byteCount: number): string {
	const rounded = Number(byteCount.toPrecision(3));
	const exponent = Math.floor(Math.log10(Math.max(1, rounded)) / 3);
	return `${rounded / 1000 ** exponent} ${BYTE_UNITS[exponent]}`;
}

/** Joins the facts that are present: "2019 · 10 songs". */
export function formatFacts(
	...facts: (string | number | null | undefined | false)[]
): string {
	return facts.filter(Boolean).join(" · ");
}

/** Keeps a long title from pushing the rest of its sentence off the screen. */
export function shortenTitle(
	title = "",
	maxLength = MAX_QUOTED_LENGTH,
): string {
	const characters = [...title];
	if (characters.length <= maxLength) return isolateDirection(title);
	const start = characters.slice(0, maxLength).join("");
	return isolateDirection(`${start.replace(/[\s\p{P}]+$/u, "")}…`);
}

/** A sentence for users. Only the messages that the server writes for them are passed on. */
export function formatError(error: unknown): string {
	if (!(error instanceof ApiError) || error.code === "invalid_request")
		return t("common.errors.unexpected");
	return error.code === "unreachable"
		? t("common.errors.unreachable")
		: error.message;
}

/** "24-bit", "96 kHz" and "320 kbps", each falsy where the track has no such value. */
export function formatAudioQuality({ bitDepth, sampleRate, bitrate }: Track) {
	return {
		bitDepth: bitDepth && t("common.bitDepth", { value: bitDepth }),
		sampleRate:
			sampleRate && t("common.sampleRate", { value: sampleRate / 1_000 }),
		bitrate:
			bitrate &&
			t("common.bitrate", { value: Math.round(bitrate / 1_000) }),
	};
}
