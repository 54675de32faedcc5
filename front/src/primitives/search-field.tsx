import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FONT_FAMILY } from "~/platform/fonts";
import { useColors, useThemeName } from "~/theme/appearance";
import { RADII, SIZES } from "~/theme/tokens";
import { Icon } from "./icon";
import { ICON_BUTTON_STYLE } from "./icon-button";
import { ItemTouchable, ItemView } from "./item-parts/item-parts";
import type { ItemStyle } from "./item-parts/item-parts-props";

interface SearchFieldProps extends Omit<TextInputProps, "style"> {
	value: string;
	onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
	const { t } = useTranslation();
	const inputRef = useRef<TextInput>(null);
	function clearText() {
		props.onChangeText("");
		inputRef.current?.focus();
	}
	return (
		<ItemView style={STYLES.field}>
			<TextInput
				ref={inputRef}
				role="searchbox"
				aria-label={t("library.search.label")}
				placeholder={t("library.search.placeholder")}
				placeholderTextColor={useColors().secondary}
				keyboardAppearance={useThemeName()}
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				enterKeyHint="search"
				{...props}
				style={styles.input}
			/>
			<ItemView style={STYLES.icon}>
				<Icon name="search" size={18} color="secondary" />
			</ItemView>
			{props.value !== "" && (
				<ItemTouchable
					label={t("library.search.clear")}
					onPress={clearText}
					style={STYLES.clearButton}
				>
					<Icon name="close" size={20} color="secondary" isFilled />
				</ItemTouchable>
			)}
		</ItemView>
	);
}

const styles = StyleSheet.create((theme) => ({
	input: {
		minHeight: SIZES.touchTarget,
		paddingLeft: 44,
		paddingRight: SIZES.touchTarget,
		borderRadius: RADII.pill,
		backgroundColor: theme.colors.fill,
		color: theme.colors.text,
		fontFamily: FONT_FAMILY,
		fontSize: 16,
		_web: {
			// Out of the flow, a keystroke lays out the input alone.
			position: "absolute",
			top: 0,
			left: 0,
			width: "100%",
			height: "100%",
			contain: "size layout",
			"_placeholder-shown": { paddingRight: 12 },
		},
	},
}));

const STYLES = {
	field: {
		minHeight: SIZES.touchTarget,
		position: "relative",
		justifyContent: "center",
	},
	icon: { position: "absolute", left: 16, pointerEvents: "none" },
	clearButton: { ...ICON_BUTTON_STYLE, position: "absolute", right: 0 },
} satisfies Record<string, ItemStyle>;
