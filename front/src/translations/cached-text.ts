// Text that every row of a list needs. One call of `t` takes as long as rendering a fifth of a row.
import { memoizeByKey } from "@cratewell/state/library/memoize-by-key";
import { t } from "i18next";

let menuLabelTemplate: string | undefined;

export function formatMenuLabel(name: string): string {
	menuLabelTemplate ??= t("common.moreOptions", {
		name,
		skipInterpolation: true,
	});
	// A function, since a replacement string gives `$` a meaning.
	return menuLabelTemplate.replace("{{name}}", () => name);
}

export const formatSongCount = memoizeByKey((count: number) =>
	t("common.songCount", { count }),
);
