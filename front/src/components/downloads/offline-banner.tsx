import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useAccount } from "~/hooks/use-client";
import { useIsOffline } from "~/hooks/use-downloads";
import { Icon } from "~/primitives/icon";
import { Banner } from "../banner";

export function OfflineBanner() {
	const { t } = useTranslation();
	const count = useAtomValue(useAccount().library.outbox.pendingCountAtom);
	if (!useIsOffline()) return null;
	return (
		<Banner
			leading={<Icon name="offline" size={22} />}
			title={t("downloads.offline.title")}
			message={
				count > 0
					? t("downloads.offline.unsentEdits", { count })
					: t("downloads.offline.message")
			}
		/>
	);
}
