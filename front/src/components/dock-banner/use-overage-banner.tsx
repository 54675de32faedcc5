import { usePathname } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PLANS_LINK } from "~/actions/upgrade";
import { useUser } from "~/hooks/use-client";
import { useIsOffline } from "~/hooks/use-downloads";
import { Icon } from "~/primitives/icon";
import { formatBytes } from "~/translations/format";
import type { BannerProps } from "../banner";

/** Dismissing hides it until the next launch. */
export function useOverageBanner(): BannerProps | null {
	const { t } = useTranslation();
	const { usedBytes, quotaBytes } = useUser();
	const [isDismissed, setIsDismissed] = useState(false);
	const isOnPlansPage = usePathname() === PLANS_LINK.href;
	const isOffline = useIsOffline();
	if (usedBytes <= quotaBytes || isDismissed || isOnPlansPage || isOffline)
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
