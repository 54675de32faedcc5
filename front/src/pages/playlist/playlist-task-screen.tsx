import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack, Screen, ScreenHeader } from "~/components/screen";
import { useCoverColors } from "~/hooks/use-cover-colors";
import { Chip } from "~/primitives/chip";
import type { PlaylistScreenProps } from "./playlist-route";

/** A screen that changes a playlist. Each change is saved at once, so Done only closes it. */
export function PlaylistTaskScreen({
	title,
	playlist,
	children,
}: PropsWithChildren<PlaylistScreenProps & { title: string }>) {
	const { t } = useTranslation();
	return (
		<Screen
			title={title}
			backdropColors={useCoverColors(playlist.trackIds[0])}
		>
			<ScreenHeader hasBackButton title={title}>
				<Chip
					isSelected
					label={t("library.playlists.done")}
					onPress={navigateBack}
				/>
			</ScreenHeader>
			{children}
		</Screen>
	);
}
