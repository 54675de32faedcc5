import { useFocusEffect } from "expo-router";
import { use, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "~/actions/action";
import { createDownloadAction } from "~/actions/download";
import { createFavoriteAction } from "~/actions/favorite";
import { createShortcuts } from "~/actions/menu-shortcuts";
import { createAddToPlaylistAction } from "~/actions/playlist";
import { createDeleteAction, createEditAction } from "~/actions/track-editing";
import { useAccount } from "~/hooks/use-client";
import { DockHeightContext } from "~/hooks/use-layout";
import { onDismissRequest } from "~/platform/dismiss-request";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { SIZES } from "~/theme/tokens";
import { formatMenuLabel } from "~/translations/cached-text";
import { ActionButton } from "../action-button";
import { DockCard } from "../dock-card";
import { openMenu } from "../menu";
import type { SelectionCommands } from "./use-selection";

export const SELECTION_BAR_HEIGHT = 56;

interface SelectionBarProps {
	/** The selected tracks, in list order. */
	trackIds: readonly string[];
	isAllSelected: boolean;
	commands: SelectionCommands;
	listActions: Action[];
	/** Keeps the bar clear of a control at the list's right edge. */
	trailingInset?: number;
}

/** Floats above the player while a list is selecting. Running an action ends the selection. */
export function SelectionBar({
	trackIds,
	isAllSelected,
	commands,
	listActions,
	trailingInset = 0,
}: SelectionBarProps) {
	const { t } = useTranslation();
	const account = useAccount();
	const title = t("library.selection.count", { count: trackIds.length });
	const isEmpty = trackIds.length === 0;
	useFocusEffect(
		useCallback(() => onDismissRequest(commands.stopSelecting), [commands]),
	);

	function stopSelectingAfter(action: Action): Action {
		return {
			...action,
			async run() {
				// An action resolves to false if the user cancelled it.
				if ((await action.run()) !== false) commands.stopSelecting();
			},
		};
	}

	function openSelectionMenu(event: GestureResponderEvent) {
		// A playlist can hold a track twice.
		const distinctIds = [...new Set(trackIds)];
		const groups = [
			[
				createFavoriteAction(account, distinctIds),
				createDownloadAction(account, { trackIds: distinctIds }),
				createEditAction(account, distinctIds),
			],
			[...listActions, createDeleteAction(account, distinctIds)],
		];
		openMenu(
			{
				title,
				shortcuts: createShortcuts(account, trackIds).map(
					stopSelectingAfter,
				),
				groups: groups.map((group) => group.map(stopSelectingAfter)),
			},
			event,
		);
	}

	return (
		<View
			style={styles.position(use(DockHeightContext) ?? 0, trailingInset)}
		>
			<DockCard
				role="toolbar"
				aria-label={t("library.selection.label")}
				style={styles.bar}
			>
				<IconButton
					icon="close"
					label={t("library.selection.stop")}
					onPress={commands.stopSelecting}
				/>
				<Text
					aria-live="polite"
					variant="label"
					numberOfLines={2}
					style={styles.count}
				>
					{title}
				</Text>
				<IconButton
					icon="checked"
					isFilled={isAllSelected}
					label={t(
						isAllSelected
							? "library.selection.none"
							: "library.selection.all",
					)}
					onPress={
						isAllSelected
							? commands.deselectAll
							: commands.selectAll
					}
				/>
				<ActionButton
					disabled={isEmpty}
					action={stopSelectingAfter(
						createAddToPlaylistAction(trackIds),
					)}
				/>
				<IconButton
					icon="more"
					disabled={isEmpty}
					label={formatMenuLabel(title)}
					onPress={openSelectionMenu}
				/>
			</DockCard>
		</View>
	);
}

const styles = StyleSheet.create({
	position: (bottom: number, trailingInset: number) => ({
		position: "absolute",
		bottom,
		zIndex: 1,
		alignSelf: "center",
		width: "100%",
		maxWidth: SIZES.form,
		padding: 6,
		paddingRight: 6 + trailingInset,
	}),
	bar: {
		minHeight: SELECTION_BAR_HEIGHT,
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: 4,
	},
	count: { flex: 1 },
});
