import { LIMITS } from "@cratewell/models/limits";
import { Image } from "expo-image";
import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import { TrackCover } from "~/components/items/track-cover";
import { useLayout } from "~/hooks/use-layout";
import { pickImage } from "~/platform/image-picker";
import type { PickedImage } from "~/platform/picked-image";
import { Button } from "~/primitives/button";
import { FieldError } from "~/primitives/field-error";
import { RADII } from "~/theme/tokens";
import { formatBytes } from "~/translations/format";

const COVER_SIZES = { wide: 260, narrow: 96 };

interface ArtworkFieldProps {
	/** The track whose cover shows until an image is picked. */
	trackId: string;
	image: PickedImage | null;
	onChange(image: PickedImage): void;
}

/** `children` go under the button. */
export function ArtworkField({
	trackId,
	image,
	onChange,
	children,
}: PropsWithChildren<ArtworkFieldProps>) {
	const { t } = useTranslation();
	const { isWide, isCompact } = useLayout();
	const [isTooLarge, setIsTooLarge] = useState(false);
	const size = COVER_SIZES[isWide ? "wide" : "narrow"];

	async function chooseImage() {
		const pickedImage = await pickImage();
		if (!pickedImage) return;
		const exceedsLimit = pickedImage.sizeBytes > LIMITS.artworkBytes;
		setIsTooLarge(exceedsLimit);
		if (exceedsLimit) pickedImage.release();
		else onChange(pickedImage);
	}

	return (
		<View style={isWide && styles.sideColumn}>
			<View style={isWide ? styles.stacked : styles.inline}>
				{image ? (
					<Image
						accessibilityLabel={t("editing.artwork.preview")}
						source={{ uri: image.uri }}
						cachePolicy="none"
						style={{
							width: size,
							height: size,
							borderRadius: RADII.base,
						}}
					/>
				) : (
					<TrackCover trackId={trackId} size={size} />
				)}
				<Button
					variant="outlined"
					icon={isCompact ? undefined : "image"}
					label={t("editing.artwork.replace")}
					onPress={() => runCommand(chooseImage)}
					style={styles.button}
				/>
			</View>
			{isTooLarge && (
				<FieldError
					style={styles.error}
					message={t("editing.artwork.tooLarge", {
						limit: formatBytes(LIMITS.artworkBytes),
					})}
				/>
			)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	sideColumn: { width: COVER_SIZES.wide },
	stacked: { gap: 16 },
	inline: { flexDirection: "row", alignItems: "center", gap: 16 },
	button: { flexShrink: 1 },
	error: { marginTop: 8 },
});
