import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button, type ButtonProps } from "../button";
import { closeSheet } from "./sheet-store";

interface SheetBodyProps {
	action?: ButtonProps;
	cancelLabel?: string;
	/** Must close the sheet. */
	onCancel?(): void;
}

/** A sheet's padded content, above its main action and a button that closes it. */
export function SheetBody({
	action,
	cancelLabel,
	onCancel = closeSheet,
	children,
}: PropsWithChildren<SheetBodyProps>) {
	const { t } = useTranslation();
	return (
		<View style={styles.body}>
			{children}
			<View style={styles.buttons}>
				<Button
					variant="outlined"
					label={
						cancelLabel ??
						t(action ? "common.cancel" : "common.close")
					}
					onPress={onCancel}
					style={styles.button}
				/>
				{action && <Button {...action} style={styles.button} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	body: { gap: 16, paddingHorizontal: 16, paddingBottom: 16 },
	buttons: {
		flexDirection: "row",
		flexWrap: "wrap-reverse",
		gap: 12,
		marginTop: 8,
	},
	button: { flexGrow: 1, minWidth: 130 },
});
