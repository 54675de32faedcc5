import type { ArtistLink } from "@cratewell/state/library/album";
import { router } from "expo-router";
import { t } from "i18next";
import { openMenu } from "~/components/menu";
import type { Action } from "./action";

/** With several artists, the action asks which one. */
export function createGoToArtistAction(
	artists: readonly ArtistLink[],
	navigate: (href: string) => void = router.navigate,
): Action {
	const label = t("library.goToArtist");
	const choices = artists.map(
		({ id, name }): Action => ({
			label: name,
			icon: "artist",
			run: () => navigate(`/artists/${id}`),
		}),
	);
	return {
		label,
		icon: "artist",
		run: () =>
			choices.length > 1
				? openMenu({ title: label, groups: [choices] })
				: choices[0]?.run(),
	};
}
