import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FONT_FAMILY } from "~/platform/fonts";
import { useColors, useThemeName } from "~/theme/appearance";
import { RADII, SIZES } from "~/theme/tokens";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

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
		<View style={styles.field}>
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
				style={styles.input(props.value !== "")}
			/>
			<View style={styles.icon}>
				<Icon name="search" size={18} color="secondary" />
			</View>
			{props.value !== "" && (
				<IconButton
					icon="close"
					iconSize={20}
					isFilled
					color="secondary"
					label={t("library.search.clear")}
					onPress={clearText}
					style={styles.clearButton}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: { justifyContent: "center" },
	input: (hasText: boolean) => ({
		minHeight: SIZES.touchTarget,
		paddingLeft: 44,
		paddingRight: hasText ? SIZES.touchTarget : 12,
		borderRadius: RADII.pill,
		backgroundColor: theme.colors.fill,
		color: theme.colors.text,
		fontFamily: FONT_FAMILY,
		fontSize: 16,
	}),
	icon: { position: "absolute", left: 16, pointerEvents: "none" },
	clearButton: { position: "absolute", right: 0 },
}));
