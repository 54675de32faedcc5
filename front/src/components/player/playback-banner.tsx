import { atom, useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useAccount } from "~/hooks/use-client";
import { Icon } from "~/primitives/icon";
import { formatClockTime, shortenTitle } from "~/translations/format";
import { Banner, type BannerProps } from "../banner";

/** The position of the resume offer that the user closed. */
const dismissedPositionMsAtom = atom<number | null>(null);

/** Says why the current track stopped. */
export function useProblemBanner(): BannerProps | null {
	const { t } = useTranslation();
	const { player } = useAccount();
	const track = useAtomValue(player.currentTrackAtom);
	const problem = useAtomValue(player.problemAtom);
	if (!track || !problem || problem.kind === "unavailableOffline")
		return null;
	return {
		leading: <Icon name="warning" color="error" />,
		title: t("player.problem.title", {
			title: shortenTitle(track.title),
		}),
		message:
			problem.kind === "refused"
				? problem.message
				: t("player.problem.unplayable"),
		action: {
			label: t("player.problem.skip"),
			onPress: () => player.skipToNext(),
		},
	};
}

/** Offers to resume a long recording. */
export function useResumeBanner(): BannerProps | null {
	const { t } = useTranslation();
	const { player } = useAccount();
	const resumePositionMs = useAtomValue(player.resumeOfferMsAtom);
	const [dismissedPositionMs, setDismissedPositionMs] = useAtom(
		dismissedPositionMsAtom,
	);
	if (resumePositionMs === null || resumePositionMs === dismissedPositionMs)
		return null;
	return {
		leading: <Icon name="recent" />,
		title: t("player.resume.title", {
			position: formatClockTime(resumePositionMs),
		}),
		action: {
			label: t("player.resume.action"),
			onPress: () => player.playFrom(resumePositionMs),
		},
		onDismiss: () => setDismissedPositionMs(resumePositionMs),
	};
}

export function PlaybackBanner() {
	const problemBanner = useProblemBanner();
	const resumeBanner = useResumeBanner();
	const banner = problemBanner ?? resumeBanner;
	return banner && <Banner {...banner} isInline />;
}
