import { type QueryKey, useMutation, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { runCommand } from "~/actions/action";
import { useIsOnline } from "~/hooks/use-client";

/** Fetches whenever the screen gains focus or the connection returns. */
export function useScreenQuery<Data>(
	queryKey: QueryKey,
	fetchData: () => Promise<Data>,
) {
	const isFocused = useIsFocused();
	const isOnline = useIsOnline();
	return useQuery({
		queryKey,
		queryFn: fetchData,
		enabled: isFocused && isOnline,
	});
}

/** `runCommand` with a pending state for the control that starts it. */
export function useCommand<Input = void>(
	command: (input: Input) => Promise<unknown>,
) {
	return useMutation({
		mutationFn: (input: Input) => runCommand(() => command(input)),
	});
}
