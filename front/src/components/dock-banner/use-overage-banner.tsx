import { usePathname } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PLANS_LINK } from "~/actions/upgrade";
import { useAtomSelector } from "~/hooks/use-atom-selector";
import { useAccount, useUser } from "~/hooks/use-client";
import { useIsOffline } from "~/hooks/use-downloads";
import { Icon } from "~/primitives/icon";
import { formatBytes } from "~/translations/format";
import type { BannerProps } from "../banner";

/** True on Plans, and on Upload while a card there offers the upgrade. */
function useIsUpgradeOnScreen(): boolean {
	const pathname = usePathname();
	const hasBlockedUploads = useAtomSelector(
		useAccount().uploads.queueAtom,
		(queue) => Boolean(queue?.counts.overQuota),
	);
	return (
		pathname === PLANS_LINK.href ||
		(pathname === "/upload" && hasBlockedUploads)
	);
}

/** Dismissing hides it until the next launch. */
export function useOverageBanner(): BannerProps | null {
	const { t } = useTranslation();
	const { usedBytes, quotaBytes } = useUser();
	const [isDismissed, setIsDismissed] = useState(false);
	const isUpgradeOnScreen = useIsUpgradeOnScreen();
	const isOffline = useIsOffline();
	if (
		usedBytes <= quotaBytes ||
		isDismissed ||
		isUpgradeOnScreen ||
		isOffline
	)
		return null;
	return {
		leading: <Icon name="warning" color="error" />,
		title: t("account.overage.title", {
			size: formatBytes(usedBytes - quotaBytes),
		}),
		message: t("account.overage.message"),
		action: { ...PLANS_LINK, label: t("account.upgrade") },
		onDismiss: () => setIsDismissed(true),
	};
}
