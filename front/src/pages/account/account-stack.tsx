import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { TabStack } from "~/components/shell/tab-stack";

function createQueryClient(): QueryClient {
	// Connectivity decides what offline means, not the browser's `onLine`.
	const options = { networkMode: "always", retry: false } as const;
	return new QueryClient({
		defaultOptions: { queries: options, mutations: options },
	});
}

/** Mounted once for each signed-in account, so the query cache never outlives it. */
export function AccountStack() {
	const [queryClient] = useState(createQueryClient);
	useEffect(() => () => queryClient.clear(), [queryClient]);
	return (
		<QueryClientProvider client={queryClient}>
			<TabStack />
		</QueryClientProvider>
	);
}
