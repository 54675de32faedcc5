import { useAtomValue } from "jotai";
import { useCallback, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "~/hooks/use-client";
import { formatClockTime } from "~/translations/format";

const POLL_INTERVAL_MS = 250;

/** "4:59", "Fading out" or "End of track". Null without a timer. */
export function useSleepStatus(): string | null {
	const { t } = useTranslation();
	const setting = useAtomValue(useAccount().player.sleepTimer.settingAtom);
	const endsAtMs = setting?.mode === "minutes" ? setting.endsAtMs : 0;
	const subscribeToClock = useCallback(
		(onTick: () => void) => {
			const interval = endsAtMs
				? setInterval(onTick, POLL_INTERVAL_MS)
				: undefined;
			return () => clearInterval(interval);
		},
		[endsAtMs],
	);
	const remainingSeconds = useSyncExternalStore(subscribeToClock, () =>
		Math.max(0, Math.ceil((endsAtMs - Date.now()) / 1_000)),
	);
	if (!setting) return null;
	if (setting.mode === "endOfTrack") return t("player.sleep.endOfTrack");
	return remainingSeconds > 0
		? formatClockTime(remainingSeconds * 1_000)
		: t("player.sleep.fading");
}
