import type { Account, Client } from "@cratewell/state/client";
import type { Preference } from "@cratewell/state/device/preferences";
import { useAtom, useAtomValue } from "jotai";
import { createContext, use } from "react";

export const ClientContext = createContext<Client | null>(null);
export const SignedInAccountContext = createContext<Account | null>(null);

export function useClient(): Client {
	const client = use(ClientContext);
	if (!client) throw new Error("useClient needs a ClientContext provider");
	return client;
}

/** The signed-in account's engines. */
export function useAccount(): Account {
	const account = use(SignedInAccountContext);
	if (!account)
		throw new Error("useAccount is available on signed-in routes only");
	return account;
}

export function useUser() {
	return useAtomValue(useAccount().userAtom);
}

export function useIsOnline(): boolean {
	return useAtomValue(useClient().device.connectivity.isOnlineAtom);
}

export function usePreference<Value>(preference: Preference<Value>) {
	return useAtom(useClient().device.preferences.getAtom(preference));
}
