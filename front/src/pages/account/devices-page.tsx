import {
	ACTIVITY_RESOLUTION_MINUTES,
	type Device,
} from "@cratewell/models/device";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatDistanceToNow } from "date-fns/formatDistanceToNow";
import { t } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import { SettingRow, SettingsSection } from "~/components/settings";
import { SettingsSkeleton } from "~/components/skeleton";
import { useAccount, useUser } from "~/hooks/use-client";
import { Chip } from "~/primitives/chip";
import { requestConfirmation } from "~/primitives/overlay/confirm";
import { showToast } from "~/primitives/overlay/toast";
import { Text } from "~/primitives/text";
import { formatDate } from "~/translations/format";
import { AccountSubpage } from "./account-subpage";
import { useScreenQuery } from "./queries";
import { QueryFallback } from "./query-fallback";

function formatActivity({ lastActiveAt }: Device): string {
	if (
		differenceInMinutes(Date.now(), lastActiveAt) <=
		ACTIVITY_RESOLUTION_MINUTES
	)
		return t("account.devices.justActive");
	return t("account.devices.lastActive", {
		distance: formatDistanceToNow(lastActiveAt),
	});
}

interface DeviceListProps {
	devices: Device[];
	onSignOut(device: Device): void;
}

function DeviceList({ devices, onSignOut }: DeviceListProps) {
	const { t } = useTranslation();
	const { email } = useUser();
	const currentDevice = devices.find((device) => device.isCurrent);
	const otherDevices = devices.filter((device) => !device.isCurrent);
	return (
		<>
			{currentDevice && (
				<SettingsSection title={t("account.devices.current")}>
					<SettingRow
						icon="checked"
						label={currentDevice.name}
						description={t("account.devices.signedIn", {
							date: formatDate(currentDevice.signedInAt),
						})}
					/>
				</SettingsSection>
			)}
			<SettingsSection title={t("account.devices.others")}>
				{otherDevices.map((device) => (
					<SettingRow
						key={device.id}
						icon="devices"
						label={device.name}
						description={formatActivity(device)}
					>
						<View style={styles.action}>
							<Chip
								label={t("account.signOut.label")}
								aria-label={t("account.devices.signOut", {
									name: device.name,
								})}
								onPress={() => onSignOut(device)}
							/>
						</View>
					</SettingRow>
				))}
				{otherDevices.length === 0 && (
					<SettingRow
						icon="devices"
						label={t("account.devices.none")}
						description={t("account.devices.noneMessage", {
							email,
						})}
					/>
				)}
			</SettingsSection>
		</>
	);
}

export function DevicesPage() {
	const { t } = useTranslation();
	const { api } = useAccount();
	const query = useScreenQuery(["devices"], api.account.getDevices);

	async function signOutDevice({ id, name }: Device) {
		const isConfirmed = await requestConfirmation({
			title: t("account.devices.confirmTitle", { name }),
			message: t("account.devices.confirmMessage"),
			confirmLabel: t("account.signOut.label"),
		});
		if (!isConfirmed) return;
		await api.account.signOutDevice(id).finally(() => query.refetch());
		showToast(t("account.devices.signedOut", { name }));
	}

	return (
		<AccountSubpage title={t("account.devices.title")}>
			<Text color="secondary">{t("account.devices.introduction")}</Text>
			{query.data ? (
				<DeviceList
					devices={query.data}
					onSignOut={(device) =>
						runCommand(() => signOutDevice(device))
					}
				/>
			) : (
				<QueryFallback
					query={query}
					skeleton={<SettingsSkeleton sectionCount={2} />}
				/>
			)}
		</AccountSubpage>
	);
}

const styles = StyleSheet.create({
	// Lines up with the label when the row wraps.
	action: { paddingLeft: 38 },
});
