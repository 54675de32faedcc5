import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useAccount } from "~/hooks/use-client";
import { formatClockTime, shortenTitle } from "~/translations/format";
import type { BannerProps } from "../banner";
import { TrackCover } from "../items/track-cover";
import { NOW_PLAYING_PATH } from "../player/player-routes";

export function useContinueBanner(): BannerProps | null {
	const { t } = useTranslation();
	const { continuity } = useAccount().player;
	const offer = useAtomValue(continuity.offerAtom);
	if (!offer) return null;
	const { track, positionMs, deviceName } = offer;
	const isAtStart = positionMs < 1_000;
	return {
		leading: <TrackCover trackId={track.id} size={40} />,
		title: t(`player.continue.${isAtStart ? "titleAtStart" : "title"}`, {
			title: shortenTitle(track.title),
			position: formatClockTime(positionMs),
		}),
		message: t("player.continue.message", { deviceName }),
		action: {
			label: t("player.continue.action"),
			onPress() {
				if (continuity.acceptOffer()) router.navigate(NOW_PLAYING_PATH);
			},
		},
		onDismiss: () => continuity.dismissOffer(),
	};
}
