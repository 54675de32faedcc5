import type { Track, TrackFields } from "@cratewell/models/track";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FormField } from "~/primitives/text-field";
import {
	isMixedTag,
	isNumberTag,
	type TagName,
	type TagValues,
} from "./tag-values";

interface TagFieldsProps {
	control: Control<TagValues, unknown, Partial<TrackFields>>;
	tracks: readonly Track[];
	tags: readonly TagName[];
	onSubmit(): void;
}

/** The text tags one below the other, then the numbers side by side. */
export function TagFields({ control, tracks, tags, onSubmit }: TagFieldsProps) {
	const { t } = useTranslation();

	function getPlaceholder(name: TagName): string | undefined {
		if (isMixedTag(tracks, name)) return t("editing.mixedValues");
		return name === "albumArtist" ? t("editing.sameAsArtist") : undefined;
	}

	function renderField(name: TagName) {
		return (
			<View key={name} style={isNumberTag(name) && styles.numberField}>
				<FormField
					control={control}
					name={name}
					label={t(`editing.fields.${name}`)}
					placeholder={getPlaceholder(name)}
					inputMode={isNumberTag(name) ? "numeric" : "text"}
					autoCapitalize="words"
					autoComplete="off"
					autoCorrect={false}
					enterKeyHint="done"
					onSubmitEditing={onSubmit}
				/>
			</View>
		);
	}

	return (
		<>
			{tags.filter((name) => !isNumberTag(name)).map(renderField)}
			<View style={styles.numberRow}>
				{tags.filter(isNumberTag).map(renderField)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	numberRow: { flexDirection: "row", gap: 12 },
	numberField: { flex: 1 },
});
