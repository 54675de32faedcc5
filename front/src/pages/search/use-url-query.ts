import { useLocalSearchParams } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";

/** Passes on the URL's query whenever Search opens with one: by a link, a reload or Back. From then on the URL follows the field. */
export function useUrlQuery(onQuery: (query: string) => void): void {
	const { q: query } = useLocalSearchParams<{ q?: string }>();
	const isOpen = useNavigationState(
		({ routes, index }) => routes[index]?.name === "search",
	);
	const reportQuery = useEffectEvent(() => {
		if (query) onQuery(String(query));
	});
	useEffect(() => {
		if (isOpen) reportQuery();
	}, [isOpen]);
}
