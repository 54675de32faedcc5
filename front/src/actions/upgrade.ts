import { router } from "expo-router";

const PLANS_PATH = "/account/plans";

/** Props for a link to Plans from another tab. Without the anchor, the Account tab would hold only Plans. */
export const PLANS_LINK = {
	href: PLANS_PATH,
	onPress: () => router.navigate(PLANS_PATH, { withAnchor: true }),
};
