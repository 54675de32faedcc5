import type { UploadQueue } from "@cratewell/state/uploads/queue-publisher";
import type { UploadJob } from "@cratewell/state/uploads/upload-job";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PLANS_LINK } from "~/actions/upgrade";
import { useAccount, useUser } from "~/hooks/use-client";
import { filePicker } from "~/platform/uploads/file-picker";
import { Button, type ButtonProps } from "~/primitives/button";
import type { IconName } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { formatBytes } from "~/translations/format";
import { addFiles } from "./add-files";
import { QueueCard } from "./queue-card";

interface NoticeProps {
	icon: IconName;
	title: string;
	message: string;
	action: ButtonProps;
	/** The jobs that wait for the user. */
	jobs: UploadJob[];
}

function Notice({ icon, title, message, action, jobs }: NoticeProps) {
	const { t } = useTranslation();
	const { uploads } = useAccount();
	return (
		<QueueCard icon={icon} title={title}>
			<Text color="secondary">{message}</Text>
			<View style={styles.buttons}>
				<Button {...action} />
				<Button
					variant="text"
					label={t("uploads.discard")}
					onPress={() => uploads.removeJobs(jobs)}
				/>
			</View>
		</QueueCard>
	);
}

/** The batch's one Upgrade prompt. On the largest plan it says how to free space. */
export function OverQuotaNotice({ queue }: { queue: UploadQueue }) {
	const { t } = useTranslation();
	const canUpgrade = useUser().plan !== "pro";
	if (!queue.counts.overQuota) return null;
	const jobs = queue.jobs.filter(({ state }) => state === "overQuota");
	return (
		<Notice
			icon="storage"
			title={t("uploads.overQuota.title", { count: jobs.length })}
			message={t(
				`uploads.overQuota.${canUpgrade ? "upgradeMessage" : "freeSpaceMessage"}`,
				{ size: formatBytes(queue.overQuotaBytes) },
			)}
			action={
				canUpgrade
					? {
							label: t("uploads.overQuota.upgrade"),
							...PLANS_LINK,
						}
					: { label: t("uploads.overQuota.openLibrary"), href: "/" }
			}
			jobs={jobs}
		/>
	);
}

/** Asks for the files that the platform could not reopen after a restart. */
export function NeedsFileNotice({ queue }: { queue: UploadQueue }) {
	const { t } = useTranslation();
	const account = useAccount();
	if (!queue.counts.needsFile) return null;
	const jobs = queue.jobs.filter(({ state }) => state === "needsFile");
	const folder = jobs[0]?.folder?.split("/")[0];
	const pickAgain =
		(folder && filePicker.pickDirectory) || filePicker.pickFiles;
	return (
		<Notice
			icon="directory"
			title={t("uploads.needsFile.title", { count: jobs.length })}
			message={
				folder
					? t("uploads.needsFile.folderMessage", { folder })
					: t("uploads.needsFile.filesMessage")
			}
			action={{
				variant: queue.counts.overQuota ? "outlined" : "filled",
				label: t("uploads.needsFile.chooseAgain"),
				onPress: () => addFiles(account, pickAgain()),
			}}
			jobs={jobs}
		/>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
