import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { filePicker } from "~/platform/uploads/file-picker";
import { Button } from "~/primitives/button";

import { Text } from "~/primitives/text";
import { RADII, SIZES } from "~/theme/tokens";
import { CrateIllustration } from "../sign-in/crate-illustration";
import { addFiles } from "./add-files";

interface PickerProps {
	/** False while a notice holds the screen's one filled button. */
	isMainAction: boolean;
}

export function PickerButtons({ isMainAction }: PickerProps) {
	const { t } = useTranslation();
	const account = useAccount();
	const { pickFiles, pickDirectory } = filePicker;
	return (
		<View style={styles.buttons}>
			<Button
				variant={isMainAction ? "filled" : "outlined"}
				icon="add"
				label={t("uploads.chooseFiles")}
				onPress={() => addFiles(account, pickFiles())}
				style={styles.button}
			/>
			{pickDirectory && (
				<Button
					variant="outlined"
					icon="directory"
					label={t("uploads.chooseFolder")}
					onPress={() => addFiles(account, pickDirectory())}
					style={styles.button}
				/>
			)}
		</View>
	);
}

export function PickerCard({
	isMainAction,
	isTall,
}: PickerProps & { isTall?: boolean }) {
	const { t } = useTranslation();
	const canDrop = useLayout().isWide && filePicker.listenForDrops;
	return (
		<View style={[styles.card, isTall && styles.tallCard]}>
			<CrateIllustration width={isTall ? 264 : 120} />
			<View style={styles.text}>
				<Text
					role="heading"
					aria-level={2}
					variant="heading"
					align="center"
				>
					{t("uploads.addMusic")}
				</Text>
				<Text color="secondary" align="center">
					{t(canDrop ? "uploads.dropHint" : "uploads.pickHint")}
				</Text>
			</View>
			<View style={styles.buttonColumn}>
				<PickerButtons isMainAction={isMainAction} />
			</View>
			<Text variant="caption" color="secondary" align="center">
				{t("uploads.formats")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		alignItems: "center",
		justifyContent: "center",
		gap: 16,
		paddingHorizontal: 20,
		paddingVertical: 24,
		borderRadius: RADII.sheet,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: theme.colors.outline,
	},
	tallCard: { flexGrow: 1 },

	text: { gap: 6, alignSelf: "stretch" },
	buttonColumn: { width: "100%", maxWidth: SIZES.form - 64 },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
	button: { flexGrow: 1, paddingHorizontal: 8, minWidth: 132 },
}));
