import { LIMITS } from "@cratewell/models/limits";
import { parseM3u } from "@cratewell/models/m3u";
import { dequal } from "dequal/lite";
import { ACTIVE_STATES, type UnmatchedLine } from "../upload-job";
import { removeExtension, resolveReference } from "./parsed-path";
import { readText, type SidecarImport } from "./sidecar-import";

/** Creates a playlist once all its audio is in the library. It never changes an existing playlist. */
export const importPlaylist: SidecarImport = async (context, job) => {
	const { jobs, library, matcher, store } = context;
	if (jobs.hasJobsIn(...ACTIVE_STATES)) return null;
	const playlist = parseM3u(await readText(context, job));
	if (playlist.lines.length === 0)
		return { state: "skipped", reason: "noEntries" };

	const trackIds: string[] = [];
	const unmatchedLines: UnmatchedLine[] = [];
	for (const { lineNumber, text, label } of playlist.lines) {
		const match = matcher.matchPaths(
			resolveReference(text, job.folder),
			job,
		);
		if (match === "notUploadedYet") return null;
		const track = Array.isArray(match)
			? match[0]
			: label && matcher.findTrackByLabel(label);
		if (track) trackIds.push(track.id);
		else unmatchedLines.push({ lineNumber, text });
	}
	if (trackIds.length === 0)
		return { state: "failed", reason: "noMatchingTrack", unmatchedLines };

	const name = (
		playlist.name ??
		(removeExtension(job.fileName).trim() || job.fileName)
	)
		.normalize()
		.slice(0, LIMITS.nameLength);
	const isDuplicate = store
		.get(library.playlists.listAtom)
		.some(
			(existing) =>
				existing.name === name && dequal(existing.trackIds, trackIds),
		);
	if (!isDuplicate) await library.playlists.createPlaylist(name, trackIds);
	return { state: isDuplicate ? "duplicate" : "done", unmatchedLines };
};
