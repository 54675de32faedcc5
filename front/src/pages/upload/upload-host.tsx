import type { UploadQueue } from "@cratewell/state/uploads/queue-publisher";
import { router, usePathname } from "expo-router";
import { t } from "i18next";
import { useAtomValue } from "jotai";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { filePicker } from "~/platform/uploads/file-picker";
import { EmptyState } from "~/primitives/empty-state";
import { Glass } from "~/primitives/glass";
import { showToast } from "~/primitives/overlay/toast";
import { RADII } from "~/theme/tokens";
import { formatFacts } from "~/translations/format";
import { addFiles } from "./add-files";

const UPLOAD_PATH = "/upload";

function announceResult({ addedTrackCount, counts }: UploadQueue): void {
	const problemCount = (counts.failed ?? 0) + (counts.overQuota ?? 0);
	const message = formatFacts(
		addedTrackCount && t("uploads.batch.added", { count: addedTrackCount }),
		problemCount &&
			t("uploads.batch.needsAttention", { count: problemCount }),
	);
	if (message)
		showToast(message, {
			label: t("uploads.batch.view"),
			onPress: () => router.navigate(UPLOAD_PATH),
		});
}

/** Guards the page while a batch runs, and announces its end to a user who is on another screen. */
function useBatchLifecycle(): void {
	const { store, uploads } = useAccount();
	const isActive = useAtomValue(uploads.isActiveAtom);
	const isQueueVisible = usePathname() === UPLOAD_PATH;
	const wasActiveRef = useRef(false);
	useEffect(
		() => (isActive ? filePicker.confirmBeforeClosing?.() : undefined),
		[isActive],
	);
	useEffect(() => {
		const queue = store.get(uploads.queueAtom);
		if (queue && wasActiveRef.current && !isActive && !isQueueVisible)
			announceResult(queue);
		wasActiveRef.current = isActive;
	}, [isActive, isQueueVisible, store, uploads]);
}

/** The part of uploading that works on every screen. It covers the window while files are dragged over it. */
export function UploadHost() {
	const account = useAccount();
	const [isDragging, setIsDragging] = useState(false);
	const [isReading, setIsReading] = useState(false);
	useBatchLifecycle();
	useEffect(
		() =>
			filePicker.listenForDrops?.({
				onDragChange: setIsDragging,
				onDrop(files) {
					router.navigate(UPLOAD_PATH);
					setIsReading(true);
					addFiles(
						account,
						files.finally(() => setIsReading(false)),
					);
				},
			}),
		[account],
	);
	if (!isDragging && !isReading) return null;
	return (
		<Glass style={styles.overlay}>
			<View style={styles.frame}>
				<EmptyState
					icon={isDragging ? "upload" : "search"}
					title={t(
						isDragging
							? "uploads.dropToUpload"
							: "uploads.readingFiles",
					)}
					message={t("uploads.formats")}
				/>
			</View>
		</Glass>
	);
}

const styles = StyleSheet.create((theme) => ({
	overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
	frame: {
		flex: 1,
		margin: 16,
		borderRadius: RADII.sheet,
		borderWidth: 2,
		borderStyle: "dashed",
		borderColor: theme.colors.outline,
	},
}));
