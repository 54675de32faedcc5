import type { Api } from "@cratewell/api/api";
import { ApiError } from "@cratewell/api/api-error";
import type { User } from "@cratewell/models/user";
import { atom, type PrimitiveAtom } from "jotai/vanilla";
import { createDeviceApi, type DeviceContext } from "../device/device-context";
import type { KeyValueStore, Platform } from "../platform";

/** What an account's engines are built from. `signal` aborts when the session ends. */
export interface AccountContext extends Omit<DeviceContext, "deviceStorage"> {
	userId: string;
	/** Persisted whenever it is set. */
	userAtom: PrimitiveAtom<User>;
	/** Sends this account's token only. */
	api: Api;
	/** This account's own store. Writes after the session has ended are dropped. */
	storage: KeyValueStore;
}

type SessionEndReason = "expired" | "accountDeleted";

export function openAccountStorage(
	platform: Platform,
	userId: string,
): KeyValueStore {
	return platform.openKeyValueStore(`account-${userId}`);
}

/** The stored token names its account, so a stale tab cannot send another account's token. */
export function formatStoredToken(userId: string, token: string): string {
	return `${userId}:${token}`;
}

function dropWritesAfterAbort(
	storage: KeyValueStore,
	signal: AbortSignal,
): KeyValueStore {
	return {
		readValue: (key) => storage.readValue(key),
		readEntries: (prefix) => storage.readEntries(prefix),
		deleteAllEntries: () => storage.deleteAllEntries(),
		async writeEntries(entries) {
			if (!signal.aborted) await storage.writeEntries(entries);
		},
	};
}

export function createAccountContext(
	device: DeviceContext,
	user: User,
	signal: AbortSignal,
	onSessionEnd: (
		reason: SessionEndReason,
		storedToken: string | null,
	) => void,
): AccountContext {
	const tokenPrefix = formatStoredToken(user.id, "");
	let token: string | undefined;

	async function loadToken(): Promise<string> {
		const storedToken = await device.platform.tokenStore
			.readToken()
			.catch(() => {
				// The keychain is unreadable before the first unlock, which is not a sign-out.
				throw new ApiError(
					"unreachable",
					"The token store cannot be read",
				);
			});
		if (storedToken?.startsWith(tokenPrefix))
			return storedToken.slice(tokenPrefix.length);
		if (storedToken === null) onSessionEnd("expired", null);
		throw new ApiError(
			"unauthorized",
			`No token is stored for user ${user.id}`,
		);
	}

	async function getToken(): Promise<string> {
		if (signal.aborted)
			throw new ApiError("unauthorized", "The session has ended");
		token ??= await loadToken();
		return token;
	}

	return {
		...device,
		signal,
		userId: user.id,
		userAtom: atom(user),
		api: createDeviceApi(device, {
			getToken,
			onUnauthorized: (rejectedToken) =>
				onSessionEnd(
					"expired",
					formatStoredToken(user.id, rejectedToken),
				),
			onAccountDeleted: (rejectedToken) =>
				onSessionEnd(
					"accountDeleted",
					formatStoredToken(user.id, rejectedToken),
				),
		}),
		storage: dropWritesAfterAbort(
			openAccountStorage(device.platform, user.id),
			signal,
		),
	};
}
