import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { useCoverColors } from "~/hooks/use-cover-colors";
import { useLayout } from "~/hooks/use-layout";
import { Glass } from "~/primitives/glass";
import { RADII } from "~/theme/tokens";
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
		<Glass
			role="region"
			aria-label={t("player.region")}
			tintColor={colors?.[0]}
			style={styles.card}
		>
			<Controls track={track} />
		</Glass>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		borderWidth: 1,
		borderColor: theme.colors.divider,
		borderRadius: RADII.card,
		boxShadow: "0 2px 14px rgba(0, 0, 0, 0.18)",
	},
}));
