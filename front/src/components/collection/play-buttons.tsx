import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { Button } from "~/primitives/button";

/** Play and Shuffle, for a parent that lays them out in a row. */
export function PlayButtons({
	trackIds,
	isStretched = false,
}: {
	trackIds: readonly string[];
	isStretched?: boolean;
}) {
	const { t } = useTranslation();
	const { player } = useAccount();
	return (
		<>
			<Button
				icon="play"
				label={t("player.play")}
				onPress={() => player.playTracks(trackIds)}
				style={styles.button(isStretched)}
			/>
			<Button
				icon="shuffle"
				variant="outlined"
				label={t("player.shuffle")}
				onPress={() => player.shuffleTracks(trackIds)}
				style={styles.button(isStretched)}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	button: (isStretched: boolean) => ({
		minWidth: 124,
		flexGrow: isStretched ? 1 : 0,
		flexBasis: isStretched ? 0 : "auto",
	}),
});
