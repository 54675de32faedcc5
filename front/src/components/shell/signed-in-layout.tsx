import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import { SignedInAccountContext, useClient } from "~/hooks/use-client";

export function SignedInLayout() {
	const account = useAtomValue(useClient().session.accountAtom);
	if (!account) return null;
	return (
		<SignedInAccountContext key={account.userId} value={account}>
			<Stack screenOptions={{ headerShown: false }}>
				<Stack.Screen name="(tabs)" />
			</Stack>
		</SignedInAccountContext>
	);
}
