import type { Chapter, Track } from "@cratewell/models/track";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { useAccount } from "~/hooks/use-client";

/** The track's chapters in playing order, and their start times. Both are empty until they have loaded. */
export function useChapters({ id, hasChapters }: Track) {
	const { library } = useAccount();
	const storedChapters = useAtomValue(
		useMemo(
			() =>
				atom((get): Chapter[] | null => {
					if (!hasChapters) return null;
					const detail = get(library.details.getDetailAtom(id));
					return detail.status === "ready" ? detail.chapters : null;
				}),
			[library, id, hasChapters],
		),
	);
	return useMemo(() => {
		const chapters = [...(storedChapters ?? [])].sort(
			(left, right) => left.startMs - right.startMs,
		);
		return {
			chapters,
			startTimesMs: chapters.map(({ startMs }) => startMs),
		};
	}, [storedChapters]);
}
