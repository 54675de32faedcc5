import type { ReceiptVerifier } from "@cratewell/server/billing/receipt-verifier";
import createFastify from "fastify";
import { registerApiHooks } from "./api-hooks";
import { createControls } from "./controls";
import { MemoryState } from "./memory-state";
import { registerAccountRoutes } from "./routes/account";
import { registerBillingRoutes } from "./routes/billing";
import { registerDeletionRoutes } from "./routes/deletion";
import { registerDeviceRoutes } from "./routes/devices";
import { registerArtworkRoutes, registerStreamRoutes } from "./routes/media";
import { registerMixRoutes } from "./routes/mixes";
import { registerPlaybackRoutes } from "./routes/playback";
import { registerPlaylistRoutes } from "./routes/playlists";
import { registerSearchRoutes } from "./routes/search";
import { registerSyncRoutes } from "./routes/sync";
import { registerTrackRoutes } from "./routes/tracks";
import { registerUploadRoutes } from "./routes/uploads";
import type { FaultSelector } from "./switches";

const CONTROL_BODY_LIMIT_BYTES = 100_000_000;

interface MemoryServerOptions {
	receiptVerifiers?: readonly ReceiptVerifier[];
	onSignInCode?(email: string, code: string): void;
}

/** Starts a fake of the API on a free loopback port, in this process. */
export async function startMemoryServer({
	receiptVerifiers = [],
	onSignInCode,
}: MemoryServerOptions = {}) {
	const state = new MemoryState();
	const controls = createControls(state);
	const codesByEmail = new Map<string, string>();
	const fastify = createFastify({ forceCloseConnections: true });

	fastify.register(
		async (api) => {
			registerApiHooks(api, state);
			registerAccountRoutes(api, state, (email, code) => {
				codesByEmail.set(email, code);
				onSignInCode?.(email, code);
			});
			registerArtworkRoutes(api, state);
			registerBillingRoutes(api, state, receiptVerifiers);
			registerDeletionRoutes(api, state);
			registerDeviceRoutes(api, state);
			registerMixRoutes(api, state);
			registerPlaybackRoutes(api, state);
			registerPlaylistRoutes(api, state);
			registerSearchRoutes(api, state);
			registerStreamRoutes(api, state);
			registerSyncRoutes(api, state);
			registerTrackRoutes(api, state);
			registerUploadRoutes(api, state);
		},
		{ prefix: "/api" },
	);
	for (const [name, control] of Object.entries(controls)) {
		fastify.post<{ Body: unknown[] }>(
			`/controls/${name}`,
			{ bodyLimit: CONTROL_BODY_LIMIT_BYTES },
			(request) => ({
				result: Reflect.apply(control, undefined, request.body),
			}),
		);
	}

	return {
		...controls,
		url: await fastify.listen({ host: "127.0.0.1", port: 0 }),
		getSignInCode(email: string): string {
			const code = codesByEmail.get(email);
			if (!code) throw new Error(`No sign-in code was sent to ${email}`);
			return code;
		},
		setFaultSelector(selectFault: FaultSelector): void {
			state.selectFault = selectFault;
		},
		close: () => fastify.close(),
	};
}

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;
