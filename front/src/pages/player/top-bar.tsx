import type { Track } from "@cratewell/models/track";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openTrackMenu } from "~/actions/track-menu";
import { useAccount } from "~/hooks/use-client";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { SIZES } from "~/theme/tokens";
import { usePlayerLayout } from "./use-player-layout";

interface TopBarProps {
	track: Track | undefined;
	/** Shown under "Now Playing". */
	subtitle: string | undefined;
	onMinimize(): void;
}

export function TopBar({ track, subtitle, onMinimize }: TopBarProps) {
	const { t } = useTranslation();
	const account = useAccount();
	const { isShort } = usePlayerLayout();
	return (
		<View style={styles.bar(isShort)}>
			<IconButton
				icon="chevronDown"
				label={t("player.minimize")}
				onPress={onMinimize}
			/>
			<View style={styles.titles}>
				<Text
					role="heading"
					aria-level={1}
					variant="caption"
					color="secondary"
					align="center"
				>
					{t("player.nowPlaying")}
				</Text>
				{subtitle ? (
					<Text variant="label" align="center" numberOfLines={1}>
						{subtitle}
					</Text>
				) : null}
			</View>
			<View style={styles.menu}>
				{track && (
					<IconButton
						icon="more"
						label={t("player.moreOptions")}
						onPress={(event) =>
							openTrackMenu(account, track.id, event, {
								isAboveTabs: true,
							})
						}
					/>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: (isShort: boolean) => ({
		minHeight: isShort ? 52 : 64,
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: 12,
	}),
	titles: { flex: 1 },
	menu: { width: SIZES.touchTarget },
});
