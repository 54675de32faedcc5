import type { PropsWithChildren } from "react";
import { Modal } from "react-native";
import { closeSheet } from "./sheet-store";

/** Covers the whole window. Escape and Android's Back close the sheet. */
export function SheetWindow({
	title,
	children,
}: PropsWithChildren<{ title: string }>) {
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			onRequestClose={closeSheet}
		>
			{children}
		</Modal>
	);
}
