import { StyleSheet } from "react-native-unistyles";
import { SIZES } from "~/theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface CheckboxProps {
	label: string;
	value: boolean;
	onChange(value: boolean): void;
}

export function Checkbox({ label, value, onChange }: CheckboxProps) {
	return (
		<Touchable
			role="checkbox"
			aria-checked={value}
			label={label}
			feedback="dim"
			onPress={() => onChange(!value)}
			style={styles.row}
		>
			<Icon name={value ? "checked" : "unchecked"} isFilled={value} />
			<Text variant="label" style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
	},
	label: { flexShrink: 1 },
});
