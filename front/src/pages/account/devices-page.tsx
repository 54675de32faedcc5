import type { Device } from "@cratewell/models/device";
import { formatDistanceToNow } from "date-fns/formatDistanceToNow";
import { useTranslation } from "react-i18next";
import { runCommand } from "~/actions/action";
import { SettingRow, SettingsSection } from "~/components/settings";
import { useAccount, useUser } from "~/hooks/use-client";
import { Chip } from "~/primitives/chip";
import { requestConfirmation } from "~/primitives/overlay/confirm";
import { showToast } from "~/primitives/overlay/toast";
import { Text } from "~/primitives/text";
import { formatDate } from "~/translations/format";
import { AccountSubpage } from "./account-subpage";
import { useScreenQuery } from "./queries";
import { QueryFallback } from "./query-fallback";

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
			<Text color="secondary">{t("account.devices.introduction")}</Text>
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
						description={t("account.devices.lastActive", {
							distance: formatDistanceToNow(device.lastActiveAt),
						})}
					>
						<Chip
							label={t("account.signOut.label")}
							aria-label={t("account.devices.signOut", {
								name: device.name,
							})}
							onPress={() => onSignOut(device)}
						/>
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
			{query.data ? (
				<DeviceList
					devices={query.data}
					onSignOut={(device) =>
						runCommand(() => signOutDevice(device))
					}
				/>
			) : (
				<QueryFallback query={query} />
			)}
		</AccountSubpage>
	);
}
