import { memo, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { GENERATED_LIST_ICONS } from "~/components/collection/generated-list-screen";
import { ROW_PADDING } from "~/components/row";
import { useLayout } from "~/hooks/use-layout";
import { Chip } from "~/primitives/chip";
import { Text } from "~/primitives/text";
import { SIZES } from "~/theme/tokens";
import { SMART_LISTS } from "../smart-list/smart-lists";

/** The content widths from which the chips have icons, and share a line with the tools. */
const MIN_CHIP_ICON_WIDTH = 460;
const MIN_SINGLE_LINE_WIDTH = 1000;

const SmartListChips = memo(function SmartListChips() {
	const { t } = useTranslation();
	const { contentWidth, isCompact } = useLayout();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			style={styles.chipScroller}
		>
			<View style={styles.chips}>
				{SMART_LISTS.map(({ kind, slug }) => (
					<Chip
						key={kind}
						href={`/lists/${slug}`}
						isCompact={isCompact}
						icon={
							contentWidth >= MIN_CHIP_ICON_WIDTH
								? GENERATED_LIST_ICONS[kind]
								: undefined
						}
						label={t(`library.smartLists.${kind}.title`)}
					/>
				))}
			</View>
		</ScrollView>
	);
});

interface SectionHeaderProps {
	/** Such as "48 songs". */
	summary: string;
	sortButton?: ReactNode;
}

/** The chips and tools that scroll away with a section's list. `children` are its buttons. */
export function SectionHeader({
	summary,
	sortButton,
	children,
}: PropsWithChildren<SectionHeaderProps>) {
	const isSingleLine = useLayout().contentWidth >= MIN_SINGLE_LINE_WIDTH;
	return (
		<View style={isSingleLine ? styles.singleLine : styles.stacked}>
			<SmartListChips />
			<View style={styles.tools}>
				<Text
					color="secondary"
					numberOfLines={1}
					style={styles.summary}
				>
					{summary}
				</Text>
				{sortButton}
				{children && <View style={styles.buttons}>{children}</View>}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	singleLine: { flexDirection: "row", paddingBottom: 12 },
	stacked: { paddingTop: 6 },
	chipScroller: { marginHorizontal: -ROW_PADDING },
	chips: { flexDirection: "row", gap: 8, paddingHorizontal: 2 * ROW_PADDING },
	tools: {
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingHorizontal: ROW_PADDING,
	},
	summary: { flexShrink: 1 },
	buttons: {
		flexGrow: 1,
		flexDirection: "row",
		justifyContent: "flex-end",
		gap: 12,
		marginLeft: 8,
	},
});
