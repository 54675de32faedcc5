import type { Section } from "@cratewell/state/library/views/sorted-list";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useBottomInset } from "~/hooks/use-layout";
import { playHapticTick } from "~/platform/haptics";
import { ItemText } from "~/primitives/item-parts/item-parts";
import { createKeyProps } from "~/primitives/key-handlers";
import { clampIndex } from "~/primitives/row-offsets";
import { Text } from "~/primitives/text";
import { RADII, SIZES, TYPE_SCALE } from "~/theme/tokens";

const MIN_LETTER_HEIGHT = TYPE_SCALE.index.lineHeight;
const MAX_LETTER_HEIGHT = 22;
/** Clears the section's chips and tools. */
const TOP_OFFSET = 108;

interface LetterRailProps {
	sections: readonly Section[];
	/** Distance from the right edge of the screen. */
	right: number;
	onJump(itemIndex: number): void;
	/** Called on Enter, to move the keyboard focus to where the jump led. */
	onEnterList(): void;
}

const Letters = memo(function Letters({
	sections,
	labelInterval,
}: {
	sections: readonly Section[];
	labelInterval: number;
}) {
	return (
		<View style={styles.letters}>
			{sections
				.filter((_, index) => index % labelInterval === 0)
				.map(({ letter }) => (
					<ItemText
						key={letter}
						variant="index"
						color="secondary"
						maxFontSizeMultiplier={1}
					>
						{letter}
					</ItemText>
				))}
		</View>
	);
});

/** The A-Z index at a list's edge. It is one slider: press or drag it, or use the arrow keys. */
export function LetterRail({
	sections,
	right,
	onJump,
	onEnterList,
}: LetterRailProps) {
	const { t } = useTranslation();
	const [height, setHeight] = useState(sections.length * MAX_LETTER_HEIGHT);
	const [lastIndex, setLastIndex] = useState(0);
	const [isDragging, setIsDragging] = useState(false);
	const activeIndex = clampIndex(sections, lastIndex);
	const activeLetter = sections[activeIndex]?.letter;
	// A short rail labels every second or third section, and still reaches them all.
	const labelInterval = Math.ceil(
		(sections.length * MIN_LETTER_HEIGHT) / height,
	);

	function jumpToSection(index: number) {
		const sectionIndex = clampIndex(sections, index);
		setLastIndex(sectionIndex);
		onJump(sections[sectionIndex]?.index ?? 0);
	}

	function followPointer({ nativeEvent }: GestureResponderEvent) {
		const index = clampIndex(
			sections,
			Math.floor((nativeEvent.locationY / height) * sections.length),
		);
		if (isDragging && index === activeIndex) return;
		if (isDragging) playHapticTick();
		setIsDragging(true);
		jumpToSection(index);
	}

	return (
		<View style={styles.position(useBottomInset(), right)}>
			<View
				accessible
				tabIndex={0}
				role="slider"
				aria-label={t("library.jumpToLetter")}
				aria-orientation="vertical"
				aria-valuemin={0}
				aria-valuemax={sections.length - 1}
				aria-valuenow={activeIndex}
				aria-valuetext={activeLetter}
				accessibilityActions={[
					{ name: "increment" },
					{ name: "decrement" },
				]}
				onAccessibilityAction={({ nativeEvent }) =>
					jumpToSection(
						activeIndex +
							(nativeEvent.actionName === "increment" ? 1 : -1),
					)
				}
				{...createKeyProps({
					ArrowDown: () => jumpToSection(activeIndex + 1),
					ArrowUp: () => jumpToSection(activeIndex - 1),
					Enter: onEnterList,
					Home: () => jumpToSection(0),
					End: () => jumpToSection(sections.length - 1),
				})}
				onLayout={({ nativeEvent: { layout } }) =>
					layout.height > 0 && setHeight(layout.height)
				}
				onStartShouldSetResponder={() => true}
				onResponderTerminationRequest={() => false}
				onResponderGrant={followPointer}
				onResponderMove={followPointer}
				onResponderRelease={() => setIsDragging(false)}
				onResponderTerminate={() => setIsDragging(false)}
				style={styles.rail(sections.length * MAX_LETTER_HEIGHT)}
			>
				<Letters sections={sections} labelInterval={labelInterval} />
			</View>
			{isDragging && (
				<View aria-hidden style={styles.bubble}>
					<Text variant="title" color="onButton">
						{activeLetter}
					</Text>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	position: (bottom: number, right: number) => ({
		position: "absolute",
		zIndex: 1,
		top: TOP_OFFSET,
		bottom,
		right,
	}),
	rail: (maxHeight: number) => ({
		flex: 1,
		width: SIZES.touchTarget,
		maxHeight,
		borderRadius: RADII.pill,
		_web: { cursor: "pointer", touchAction: "none", userSelect: "none" },
	}),
	// Touches must land on the rail itself, since `locationY` is relative to their target.
	letters: {
		flex: 1,
		alignItems: "center",
		justifyContent: "space-around",
		pointerEvents: "none",
	},
	bubble: {
		position: "absolute",
		top: "40%",
		right: 72,
		width: 64,
		height: 64,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.sheet,
		backgroundColor: theme.colors.button,
	},
}));
