import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import { useColors } from "~/theme/appearance";
import { MARK_PATH } from "~/theme/mark";

export function Wordmark() {
	const { t } = useTranslation();
	return (
		<View style={styles.container}>
			<Svg aria-hidden width={36} height={36} viewBox="0 0 48 48">
				<Path
					d={MARK_PATH}
					fill={useColors().text}
					fillRule="evenodd"
				/>
			</Svg>
			<Text variant="title" maxFontSizeMultiplier={1} style={styles.name}>
				{t("common.appName")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flexDirection: "row", alignItems: "center", gap: 10 },
	name: { letterSpacing: -0.5 },
});
