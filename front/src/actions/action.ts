import { ApiError } from "@cratewell/api/api-error";
import { reportError } from "~/diagnostics/report-error";
import type { IconName } from "~/primitives/icons";
import { showToast } from "~/primitives/overlay/toast";
import { formatError } from "~/translations/format";

/** A command as data. Menus and toolbars render these. */
export interface Action {
	label: string;
	icon: IconName;
	isIconFilled?: boolean;
	isDestructive?: boolean;
	/** Makes a menu item a choice that screen readers announce as checked or not. */
	isChecked?: boolean;
	run(): unknown;
}

/** Runs a command that the user asked for, and tells them if it fails. */
export async function runCommand(command: () => unknown): Promise<void> {
	try {
		await command();
	} catch (error) {
		showToast(formatError(error));
		if (!(error instanceof ApiError)) reportError(error);
	}
}
