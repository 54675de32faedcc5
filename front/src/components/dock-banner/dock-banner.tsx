import { Banner } from "../banner";
import { useProblemBanner, useResumeBanner } from "../player/playback-banner";
import { useContinueBanner } from "./use-continue-banner";
import { useOverageBanner } from "./use-overage-banner";
import { useRefusedEditBanner } from "./use-refused-edit-banner";
import { useUpdateBanner } from "./use-update-banner";

/** Shows only the most urgent banner that awaits an answer, because a stack would cover a small phone. */
export function DockBanner() {
	const bannersByPriority = [
		useProblemBanner(),
		useRefusedEditBanner(),
		useContinueBanner(),
		useOverageBanner(),
		useUpdateBanner(),
		useResumeBanner(),
	];
	const banner = bannersByPriority.find(Boolean);
	return banner && <Banner {...banner} />;
}
