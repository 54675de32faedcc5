import type { Track } from "@cratewell/models/track";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { RADII } from "~/theme/tokens";
import { TrackCover } from "../items/track-cover";

interface ExpandButtonProps {
	track: Track;
	coverSize: number;
	onPress(): void;
}

/** The docked player's cover and two lines. */
export function ExpandButton({ track, coverSize, onPress }: ExpandButtonProps) {
	const { t } = useTranslation();
	const status = useAtomValue(useAccount().player.statusAtom);
	const { title, artist } = track;
	return (
		<Touchable
			label={t("player.expand", { title, artist })}
			feedback="dim"
			onPress={onPress}
			style={styles.button}
		>
			<TrackCover trackId={track.id} size={coverSize} />
			<View style={styles.text}>
				<Text variant="label" numberOfLines={1}>
					{title}
				</Text>
				<Text color="secondary" numberOfLines={1}>
					{status === "waitingForNetwork"
						? t("player.waitingForNetwork")
						: artist}
				</Text>
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		padding: 8,
		paddingRight: 0,
		borderRadius: RADII.card,
	},
	text: { flex: 1 },
});
