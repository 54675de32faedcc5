import { useAtomValue } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { IconButton } from "~/primitives/icon-button";
import { Slider } from "~/primitives/slider";

export const VolumeControl = memo(function VolumeControl({
	sliderWidth,
}: {
	sliderWidth: number;
}) {
	const { t } = useTranslation();
	const { volume } = useAccount().player;
	const percent = Math.round(useAtomValue(volume.levelAtom) * 100);
	const setPercent = (value: number) => volume.setLevel(value / 100);
	return (
		<View style={styles.row}>
			<IconButton
				icon={percent === 0 ? "muted" : "volume"}
				iconSize={22}
				color="secondary"
				label={t(percent === 0 ? "player.unmute" : "player.mute")}
				onPress={() => volume.toggleMute()}
			/>
			<View style={styles.slider(sliderWidth)}>
				<Slider
					label={t("player.volume")}
					value={percent}
					maximum={100}
					step={2}
					valueText={`${percent}%`}
					onPreview={(preview) =>
						preview && setPercent(preview.value)
					}
					onChange={setPercent}
				/>
			</View>
		</View>
	);
});

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	slider: (width: number) => ({ width }),
});
