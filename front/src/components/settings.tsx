import { Children, type PropsWithChildren } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Chip } from "~/primitives/chip";
import { Icon } from "~/primitives/icon";
import type { IconName } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { Touchable, type TouchableProps } from "~/primitives/touchable";
import { RADII } from "~/theme/tokens";

/** A titled card of setting rows. */
export function SettingsSection({
	title,
	children,
}: PropsWithChildren<{ title: string }>) {
	return (
		<View style={styles.section}>
			<Text role="heading" aria-level={2} variant="item">
				{title}
			</Text>
			<View style={styles.card}>
				{Children.map(
					children,
					(row) =>
						row && <View style={styles.dividedRow}>{row}</View>,
				)}
			</View>
		</View>
	);
}

interface SettingLabelProps {
	label: string;
	description?: string;
	icon: IconName;
	isDestructive?: boolean;
}

function SettingLabel({
	label,
	description,
	icon,
	isDestructive,
}: SettingLabelProps) {
	const color = isDestructive ? "error" : "text";
	return (
		<View style={styles.label}>
			<Icon name={icon} size={22} color={color} />
			<View style={styles.labelText}>
				<Text variant="label" color={color}>
					{label}
				</Text>
				{description ? (
					<Text color="secondary">{description}</Text>
				) : null}
			</View>
		</View>
	);
}

/** A row whose controls are its children. They wrap below the label when narrow. */
export function SettingRow({
	children,
	...props
}: PropsWithChildren<SettingLabelProps>) {
	return (
		<View style={[styles.row, styles.wrappingRow]}>
			<SettingLabel {...props} />
			{children}
		</View>
	);
}

export function SettingButton({
	href,
	onPress,
	disabled,
	...props
}: SettingLabelProps & Pick<TouchableProps, "href" | "onPress" | "disabled">) {
	return (
		<Touchable
			label={props.label}
			accessibilityHint={props.description}
			href={href}
			onPress={onPress}
			disabled={disabled}
			style={styles.row}
		>
			<SettingLabel {...props} />
			{href ? (
				<Icon name="chevronRight" size={18} color="secondary" />
			) : null}
		</Touchable>
	);
}

interface ValueProps<Value> extends SettingLabelProps {
	value: Value;
	onChange(value: Value): void;
}

export function SettingSwitch({
	value,
	onChange,
	...props
}: ValueProps<boolean>) {
	return (
		<Touchable
			role="switch"
			aria-checked={value}
			label={props.label}
			accessibilityHint={props.description}
			onPress={() => onChange(!value)}
			style={styles.row}
		>
			<SettingLabel {...props} />
			<View style={styles.switchTrack(value)}>
				<View style={styles.switchThumb(value)} />
			</View>
		</Touchable>
	);
}

export function SettingChoice<Value extends string>({
	value,
	onChange,
	options,
	...props
}: ValueProps<Value> & { options: { value: Value; label: string }[] }) {
	return (
		<SettingRow {...props}>
			<View
				role="radiogroup"
				aria-label={props.label}
				style={styles.options}
			>
				{options.map((option) => (
					<Chip
						key={option.value}
						role="radio"
						aria-checked={option.value === value}
						isSelected={option.value === value}
						label={option.label}
						onPress={() => onChange(option.value)}
					/>
				))}
			</View>
		</SettingRow>
	);
}

const styles = StyleSheet.create((theme) => ({
	section: { gap: 8, marginTop: 8 },
	card: {
		overflow: "hidden",
		borderRadius: RADII.card,
		backgroundColor: theme.colors.fill,
	},
	// The card clips the first row's border.
	dividedRow: {
		marginTop: -1,
		borderTopWidth: 1,
		borderTopColor: theme.colors.divider,
	},
	row: {
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		columnGap: 16,
		paddingHorizontal: 16,
		paddingVertical: 4,
	},
	wrappingRow: { flexWrap: "wrap", alignContent: "center" },
	label: {
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: 170,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		paddingVertical: 8,
	},
	labelText: { flex: 1 },
	options: {
		flexShrink: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		columnGap: 8,
		paddingLeft: 38,
	},
	switchTrack: (isOn: boolean) => ({
		width: 46,
		padding: 3,
		alignItems: isOn ? "flex-end" : "flex-start",
		borderRadius: RADII.pill,
		backgroundColor: isOn ? theme.colors.button : theme.colors.divider,
	}),
	switchThumb: (isOn: boolean) => ({
		width: 22,
		height: 22,
		borderRadius: RADII.pill,
		backgroundColor: isOn
			? theme.colors.background
			: theme.colors.secondary,
	}),
}));
