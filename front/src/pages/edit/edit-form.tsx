import type { Track, TrackFields } from "@cratewell/models/track";
import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { type PropsWithChildren, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import { navigateBack, Screen, ScreenHeader } from "~/components/screen";
import { useAccount } from "~/hooks/use-client";
import { useCoverColors } from "~/hooks/use-cover-colors";
import { useLayout } from "~/hooks/use-layout";
import type { PickedImage } from "~/platform/picked-image";
import { Checkbox } from "~/primitives/checkbox";
import { Chip } from "~/primitives/chip";
import { OverlayHost } from "~/primitives/overlay/overlay-host";
import { showToast } from "~/primitives/overlay/toast";
import { ScrollColumn } from "~/primitives/scroll-column";
import { Text } from "~/primitives/text";
import { FormField } from "~/primitives/text-field";
import { SIZES } from "~/theme/tokens";
import { ArtworkField } from "./artwork-field";
import { TagFields } from "./tag-fields";
import { createChangesSchema, readTagValues, type TagName } from "./tag-values";
import { useDiscardGuard } from "./use-discard-guard";
import { useDraft } from "./use-draft";

export interface EditableLyrics {
	/** The field is locked unless `ready`, since saving would overwrite lyrics that the user has not seen. */
	status: "ready" | "loading" | "unavailable";
	text: string;
}

interface EditFormProps {
	title: string;
	/** At least one. */
	tracks: readonly Track[];
	tags: readonly TagName[];
	/** Adds the Lyrics field. */
	lyrics?: EditableLyrics;
	/** Offers to give new artwork to these tracks too. */
	albumTrackIds?: readonly string[];
}

/** The screen that edits the tags and artwork of one or more tracks. `children` follow the fields. */
export function EditForm({
	title,
	tracks,
	tags,
	lyrics,
	albumTrackIds = [],
	children,
}: PropsWithChildren<EditFormProps>) {
	const { t } = useTranslation();
	const { isWide, gutter } = useLayout();
	const { editor } = useAccount().library;
	const { focus } = useLocalSearchParams<{ focus?: string }>();
	const trackIds = tracks.map(({ id }) => id);
	const [firstTrackId = ""] = trackIds;
	const [image, setImage] = useState<PickedImage | null>(null);
	const [isForWholeAlbum, setIsForWholeAlbum] = useState(false);
	const [isSaved, setIsSaved] = useState(false);
	const savedValues = readTagValues(tracks, lyrics?.text);
	const form = useForm({
		resolver: zodResolver(createChangesSchema(savedValues)),
		// Untouched fields follow edits from other devices, so they never count as changes.
		values: savedValues,
		resetOptions: { keepDirtyValues: true },
	});
	const { control, handleSubmit, setFocus, formState } = form;
	const hasChanges =
		image !== null || Object.keys(formState.dirtyFields).length > 0;

	const dropDraft = useDraft(form, [...tags, ...trackIds].join());
	useDiscardGuard(hasChanges && !isSaved, dropDraft);
	useEffect(() => image?.release, [image]);
	useEffect(() => {
		if (focus === "lyrics") setFocus("lyrics");
	}, [focus, setFocus]);
	// In an effect, so that the guard is off before the screen closes.
	useEffect(() => {
		if (isSaved) navigateBack();
	}, [isSaved]);

	async function saveChanges(fields: Partial<TrackFields>) {
		await editor.editTracks(trackIds, fields);
		if (image)
			await editor.replaceArtwork(
				isForWholeAlbum ? albumTrackIds : trackIds,
				await image.readBytes(),
				image.mimeType,
			);
		if (hasChanges) showToast(t("editing.saved"));
		dropDraft();
		setIsSaved(true);
	}
	const submitForm = () => runCommand(handleSubmit(saveChanges));

	return (
		<Screen title={title} backdropColors={useCoverColors(firstTrackId)}>
			<View role="main" style={styles.page(gutter)}>
				<ScreenHeader hasBackButton title={title}>
					<Chip
						isSelected
						label={t("editing.save")}
						disabled={formState.isSubmitting}
						onPress={submitForm}
					/>
				</ScreenHeader>
				<ScrollColumn style={isWide ? styles.columns : styles.column}>
					<ArtworkField
						trackId={firstTrackId}
						image={image}
						onChange={setImage}
					>
						{image && albumTrackIds.length > 1 && (
							<Checkbox
								label={t("editing.artwork.wholeAlbum")}
								value={isForWholeAlbum}
								onChange={setIsForWholeAlbum}
							/>
						)}
					</ArtworkField>
					<View style={styles.fields(isWide)}>
						{tracks.length > 1 && (
							<Text color="secondary">
								{t("editing.appliesToAll", {
									count: tracks.length,
								})}
							</Text>
						)}
						<TagFields
							control={control}
							tracks={tracks}
							tags={tags}
							onSubmit={submitForm}
						/>
						{lyrics && (
							<FormField
								control={control}
								name="lyrics"
								label={t("editing.fields.lyrics")}
								placeholder={t(
									`editing.lyrics.${lyrics.status}`,
								)}
								readOnly={lyrics.status !== "ready"}
								multiline
							/>
						)}
						{children}
					</View>
				</ScrollColumn>
			</View>
			<OverlayHost />
		</Screen>
	);
}

const styles = StyleSheet.create({
	page: (gutter: number) => ({
		flex: 1,
		alignSelf: "center",
		width: "100%",
		maxWidth: SIZES.column + 2 * gutter,
	}),
	column: { paddingTop: 8 },
	columns: { flexDirection: "row", gap: 40, paddingTop: 8 },
	fields: (isWide: boolean) => ({ flex: isWide ? 1 : undefined, gap: 16 }),
});
