import { Text } from "../text";
import { SheetBody } from "./sheet-body";
import { closeSheet, openSheet } from "./sheet-store";

interface Confirmation {
	title: string;
	message: string;
	confirmLabel: string;
	cancelLabel?: string;
	isDestructive?: boolean;
}

/** Resolves to false if the sheet closes in any other way than by its main button. */
export function requestConfirmation({
	title,
	message,
	confirmLabel,
	cancelLabel,
	isDestructive,
}: Confirmation): Promise<boolean> {
	return new Promise((resolve) => {
		function confirmRequest() {
			resolve(true);
			closeSheet();
		}
		openSheet({
			title,
			onClose: () => resolve(false),
			content: (
				<SheetBody
					cancelLabel={cancelLabel}
					action={{
						label: confirmLabel,
						variant: isDestructive ? "destructive" : "filled",
						onPress: confirmRequest,
					}}
				>
					<Text color="secondary">{message}</Text>
				</SheetBody>
			),
		});
	});
}
