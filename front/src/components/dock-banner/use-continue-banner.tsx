import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useAccount } from "~/hooks/use-client";
import { useIsUnavailable } from "~/hooks/use-downloads";
import { useLayout } from "~/hooks/use-layout";
import { BREAKPOINTS } from "~/theme/tokens";
import { formatClockTime, shortenTitle } from "~/translations/format";
import type { BannerProps } from "../banner";
import { TrackCover } from "../items/track-cover";
import { NOW_PLAYING_PATH } from "../player/player-routes";

/** Keeps the banner to about three lines on a phone. */
const MAX_PHONE_NAME_LENGTH = 18;

export function useContinueBanner(): BannerProps | null {
	const { t } = useTranslation();
	const { continuity } = useAccount().player;
	const offer = useAtomValue(continuity.offerAtom);
	const isUnavailable = useIsUnavailable(offer?.track.id ?? "");
	const isPhone = useLayout().contentWidth < BREAKPOINTS.sm;
	if (!offer || isUnavailable) return null;
	const maxLength = isPhone ? MAX_PHONE_NAME_LENGTH : undefined;
	const { track, positionMs, deviceName } = offer;
	const isAtStart = positionMs < 1_000;
	return {
		leading: <TrackCover trackId={track.id} size={40} />,
		title: t(`player.continue.${isAtStart ? "titleAtStart" : "title"}`, {
			title: shortenTitle(track.title, maxLength),
			position: formatClockTime(positionMs),
		}),
		message: t("player.continue.message", {
			deviceName: shortenTitle(deviceName, maxLength),
		}),
		action: {
			label: t("player.continue.action"),
			onPress() {
				if (continuity.acceptOffer()) router.navigate(NOW_PLAYING_PATH);
			},
		},
		onDismiss: () => continuity.dismissOffer(),
	};
}
