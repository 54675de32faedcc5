import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { SignedInAccountContext, useClient } from "~/hooks/use-client";
import { forgetToast } from "~/primitives/overlay/toast";

export function SignedInLayout() {
	const account = useAtomValue(useClient().session.accountAtom);
	useEffect(() => forgetToast, []);
	if (!account) return null;
	return (
		<SignedInAccountContext key={account.userId} value={account}>
			<Stack screenOptions={{ headerShown: false }}>
				<Stack.Screen name="(tabs)" />
			</Stack>
		</SignedInAccountContext>
	);
}
