import { type Action, runCommand } from "~/actions/action";
import { IconButton } from "~/primitives/icon-button";

export function ActionButton({
	action,
	disabled,
}: {
	action: Action;
	disabled?: boolean;
}) {
	return (
		<IconButton
			icon={action.icon}
			isFilled={action.isIconFilled}
			label={action.label}
			disabled={disabled}
			onPress={() => runCommand(action.run)}
		/>
	);
}
