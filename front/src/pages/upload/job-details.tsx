import {
	canRetry,
	getFilePath,
	type UnmatchedLine,
	type UploadJob,
} from "@cratewell/state/uploads/upload-job";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import { useAccount } from "~/hooks/use-client";
import { saveTextFile } from "~/platform/save-text-file";
import { Button } from "~/primitives/button";
import { SheetBody } from "~/primitives/overlay/sheet-body";
import { closeSheet, openSheet } from "~/primitives/overlay/sheet-store";
import { Text } from "~/primitives/text";
import { RADII } from "~/theme/tokens";
import { formatStatus } from "./format-status";

/** The saved report has all of them. */
const MAX_SHOWN_LINES = 20;

function UnmatchedLines({
	name,
	lines,
}: {
	name: string;
	lines: UnmatchedLine[];
}) {
	const { t } = useTranslation();
	const formatNumber = (number: number) =>
		t("uploads.lineNumber", { number });
	const saveReport = () =>
		saveTextFile({
			name: t("uploads.reportName", { name }),
			extension: "txt",
			mimeType: "text/plain",
			text: lines
				.map(
					(line) =>
						`${formatNumber(line.lineNumber)}: ${line.text}\n`,
				)
				.join(""),
		});
	return (
		<View style={styles.report}>
			{lines.slice(0, MAX_SHOWN_LINES).map(({ lineNumber, text }) => (
				<View key={lineNumber}>
					<Text variant="caption" color="secondary">
						{formatNumber(lineNumber)}
					</Text>
					<Text selectable numberOfLines={4}>
						{text}
					</Text>
				</View>
			))}
			{lines.length > MAX_SHOWN_LINES && (
				<Text color="secondary">
					{t("uploads.moreLines", {
						count: lines.length - MAX_SHOWN_LINES,
					})}
				</Text>
			)}
			<Button
				variant="outlined"
				icon="saveFile"
				label={t("uploads.saveReport")}
				onPress={() => runCommand(saveReport)}
			/>
		</View>
	);
}

function JobDetails({ initialJob }: { initialJob: UploadJob }) {
	const { t } = useTranslation();
	const { uploads } = useAccount();
	const jobs = useAtomValue(uploads.queueAtom)?.jobs;
	const job = jobs?.find(({ id }) => id === initialJob.id) ?? initialJob;
	function retryJob() {
		closeSheet();
		uploads.retryJobs([job]);
	}
	const retryAction = { label: t("uploads.retry"), onPress: retryJob };
	return (
		<SheetBody
			action={canRetry(job) ? retryAction : undefined}
			cancelLabel={t("common.close")}
		>
			<View>
				<Text color={job.state === "failed" ? "error" : "text"}>
					{formatStatus(job)}
				</Text>
				{job.folder !== null && (
					<Text selectable color="secondary">
						{getFilePath(job)}
					</Text>
				)}
			</View>
			{job.unmatchedLines?.length ? (
				<UnmatchedLines
					name={job.fileName}
					lines={job.unmatchedLines}
				/>
			) : null}
		</SheetBody>
	);
}

/** Shows what a row has no room for: the whole reason, the path, and a playlist's unmatched lines. */
export function openJobDetails(job: UploadJob): void {
	openSheet({
		title: job.fileName,
		content: <JobDetails initialJob={job} />,
	});
}

const styles = StyleSheet.create((theme) => ({
	report: {
		gap: 12,
		padding: 12,
		borderRadius: RADII.card,
		backgroundColor: theme.colors.fill,
	},
}));
