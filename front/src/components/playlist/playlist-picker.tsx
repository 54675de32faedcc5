import type { LibraryPlaylist } from "@cratewell/state/library/playlist-index";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import { useAccount } from "~/hooks/use-client";
import { Icon } from "~/primitives/icon";
import { closeSheet } from "~/primitives/overlay/sheet-store";
import { showToast } from "~/primitives/overlay/toast";
import { RADII, SIZES } from "~/theme/tokens";
import { formatSongCount } from "~/translations/cached-text";
import { formatFacts, shortenTitle } from "~/translations/format";
import { Mosaic } from "../mosaic";
import { Row } from "../row";
import { PlaylistNameForm } from "./playlist-name-form";

interface PlaylistPickerProps {
	trackIds: readonly string[];
	/** Called when the user has chosen a playlist. */
	onChoose(): void;
}

/** The content of the Add to playlist sheet. */
export function PlaylistPicker({ trackIds, onChoose }: PlaylistPickerProps) {
	const { t } = useTranslation();
	const { playlists } = useAccount().library;
	const existingPlaylists = useAtomValue(playlists.listAtom);
	const [isNaming, setIsNaming] = useState(false);

	function showAddedToast(name: string) {
		showToast(
			t("library.playlists.added", {
				count: trackIds.length,
				name: shortenTitle(name),
			}),
		);
	}

	async function createPlaylist(name: string) {
		await playlists.createPlaylist(name, trackIds);
		onChoose();
		showAddedToast(name);
	}

	async function addToPlaylist({ id, name }: LibraryPlaylist) {
		onChoose();
		closeSheet();
		await playlists.addTracks(id, trackIds);
		showAddedToast(name);
	}

	function describePlaylist(playlist: LibraryPlaylist): string {
		const memberIds = new Set(playlist.trackIds);
		return formatFacts(
			formatSongCount(playlist.trackIds.length),
			trackIds.every((id) => memberIds.has(id)) &&
				t("library.playlists.alreadyAdded"),
		);
	}

	if (isNaming)
		return (
			<PlaylistNameForm
				submitLabel={t("library.playlists.createAction")}
				onSubmit={createPlaylist}
			/>
		);
	return (
		<View style={styles.list}>
			<Row
				title={t("library.playlists.create")}
				leading={
					<View style={styles.addIcon}>
						<Icon name="add" />
					</View>
				}
				onPress={() => setIsNaming(true)}
			/>
			{existingPlaylists.map((playlist) => (
				<Row
					key={playlist.id}
					title={playlist.name}
					subtitle={describePlaylist(playlist)}
					leading={
						<Mosaic
							trackIds={playlist.trackIds}
							name={playlist.name}
							size={SIZES.rowArtwork}
						/>
					}
					onPress={() => runCommand(() => addToPlaylist(playlist))}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	list: { paddingHorizontal: 8, paddingBottom: 8 },
	addIcon: {
		width: SIZES.rowArtwork,
		height: SIZES.rowArtwork,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.base,
		backgroundColor: theme.colors.fill,
	},
}));
