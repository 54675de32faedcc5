import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { ROW_PADDING } from "~/components/row";
import { useAccount } from "~/hooks/use-client";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { RADII, SIZES } from "~/theme/tokens";

/** Leads from Albums to the repair suggestions, while there are any. */
export function RepairLink() {
	const { t } = useTranslation();
	const count = useAtomValue(
		useAccount().library.repair.suggestionsAtom,
	).length;
	if (count === 0) return null;
	const label = t("editing.repair.open", { count });
	return (
		<Touchable
			href="/repair"
			label={label}
			feedback="dim"
			style={styles.link}
		>
			<Icon name="repair" size={20} />
			<Text variant="label" style={styles.label}>
				{label}
			</Text>
			<Icon name="chevronRight" size={16} color="secondary" />
		</Touchable>
	);
}

const styles = StyleSheet.create((theme) => ({
	link: {
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		marginHorizontal: ROW_PADDING,
		marginBottom: 8,
		paddingHorizontal: 16,
		borderRadius: RADII.card,
		backgroundColor: theme.colors.fill,
	},
	label: { flex: 1 },
}));
