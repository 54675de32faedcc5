import { Stack } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import type { PropsWithChildren } from "react";
import { useLayout } from "~/hooks/use-layout";

/** The stack grows with each link, like the browser's history. Only its top screens stay mounted. */
const MAX_MOUNTED_SCREEN_COUNT = 6;

function StackScene({
	routeKey,
	children,
}: PropsWithChildren<{ routeKey: string }>) {
	const isTooDeep = useNavigationState(({ routes }) =>
		routes
			.slice(0, -MAX_MOUNTED_SCREEN_COUNT)
			.some(({ key }) => key === routeKey),
	);
	return isTooDeep ? null : children;
}

/** The stack inside one tab. */
export function TabStack() {
	// Wide screens are transparent, so a slide would show one through the other.
	const animation = useLayout().isWide ? "none" : "default";
	return (
		<Stack
			screenOptions={{ headerShown: false, animation }}
			screenLayout={({ route, children }) => (
				<StackScene routeKey={route.key}>{children}</StackScene>
			)}
		/>
	);
}
