import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useAccount } from "~/hooks/use-client";
import { useCoverColors } from "~/hooks/use-cover-colors";
import { useLayout } from "~/hooks/use-layout";
import { DockCard } from "../dock-card";
import { MiniPlayer } from "./mini-player";
import { PlayerBar } from "./player-bar";

/** The player's card at the bottom of every tab. */
export function DockedPlayer() {
	const { t } = useTranslation();
	const track = useAtomValue(useAccount().player.currentTrackAtom);
	const colors = useCoverColors(track?.id);
	const Controls = useLayout().isWide ? PlayerBar : MiniPlayer;
	if (!track) return null;
	return (
		<DockCard
			role="region"
			aria-label={t("player.region")}
			tintColor={colors?.[0]}
		>
			<Controls track={track} />
		</DockCard>
	);
}
