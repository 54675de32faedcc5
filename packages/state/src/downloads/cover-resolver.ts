import { type Atom, atom } from "jotai/vanilla";
import throttle from "throttleit";
import type { ArtworkUriResolver } from "../artwork/artwork-engine";
import type { AccountContext } from "../session/account-context";
import { unsubscribeOnAbort } from "../store";
import type { DownloadIndex } from "./download-index";
import type { OpenedFile } from "./download-storage";
import { getCoverFileName, STORED_SIZES } from "./local-covers";

/** One transparent pixel. A cover shows its background colour while its file opens, and sends no request. */
const PLACEHOLDER_URI =
	"data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7";
/** Every visible cover renders again for a new resolver, so the files that open within a frame share one. */
const PUBLISH_INTERVAL_MS = 16;

/** The resolver returns null for a cover that is not stored. A file is opened when its URI is first requested. */
export function createCoverResolverAtom(
	{ platform, reportError, signal, store }: AccountContext,
	{ covers, directory }: DownloadIndex,
): Atom<ArtworkUriResolver> {
	/** By file name. Null for a file that failed to open, until the app next comes to the foreground. */
	const files = new Map<string, OpenedFile | null>();
	const versionAtom = atom(0);
	const publishFiles = throttle(
		() => store.set(versionAtom, (version) => version + 1),
		PUBLISH_INTERVAL_MS,
	);

	async function openFile(fileName: string): Promise<void> {
		const placeholder = { uri: PLACEHOLDER_URI, release() {} };
		files.set(fileName, placeholder);
		const file = await directory.openFile(fileName).catch(reportError);
		if (files.get(fileName) !== placeholder) return file?.release();
		files.set(fileName, file ?? null);
		publishFiles();
	}

	function getFileUri(fileName: string): string | null {
		if (directory.getFileUri) return directory.getFileUri(fileName);
		if (!files.has(fileName) && !signal.aborted) openFile(fileName);
		return files.get(fileName)?.uri ?? null;
	}

	function releaseFile(fileName: string): void {
		files.get(fileName)?.release();
		files.delete(fileName);
	}

	covers.onChange((changes) => {
		const deletions = changes.filter(([, cover]) => !cover);
		for (const [artworkKey] of deletions)
			for (const size of STORED_SIZES)
				releaseFile(getCoverFileName(artworkKey, size));
	});
	const unsubscribe = platform.onForeground(() => {
		const failedNames = [...files.keys()].filter(
			(name) => !files.get(name),
		);
		for (const fileName of failedNames) files.delete(fileName);
		if (failedNames.length > 0) publishFiles();
	});
	unsubscribeOnAbort(signal, () => {
		unsubscribe();
		for (const fileName of files.keys()) releaseFile(fileName);
	});
	return atom((get): ArtworkUriResolver => {
		get(versionAtom);
		const storedCovers = get(covers.entriesAtom);
		return (artworkKey, size) =>
			storedCovers.has(artworkKey)
				? getFileUri(getCoverFileName(artworkKey, size))
				: null;
	});
}
