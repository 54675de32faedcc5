import type { ArtworkGrant, ArtworkSize } from "@cratewell/models/artwork";
import { type Atom, atom } from "jotai/vanilla";
import type { LibraryEngine } from "../library/library-engine";
import type { AccountContext } from "../session/account-context";
import { waitForDelay } from "../store";

const GRANT_KEY = "artworkGrant";
const RENEWAL_INTERVAL_MS = 6 * 60 * 60 * 1_000;
const RETRY_DELAY_MS = 2_000;

/** Returns null until the device has a way to load artwork. */
export type ArtworkUriResolver = (
	artworkKey: string,
	size: ArtworkSize,
) => string | null;

/** Provides artwork URIs that load without the session token. A downloaded cover is preferred. */
export class ArtworkEngine {
	readonly uriResolverAtom: Atom<ArtworkUriResolver>;
	private readonly grantAtom = atom<string | null>(null);
	private readonly context: AccountContext;

	constructor(
		context: AccountContext,
		library: LibraryEngine,
		localResolverAtom?: Atom<ArtworkUriResolver>,
	) {
		this.context = context;
		this.uriResolverAtom = atom((get): ArtworkUriResolver => {
			const grant = get(this.grantAtom);
			const resolveLocalUri = localResolverAtom && get(localResolverAtom);
			return (artworkKey, size) =>
				library.covers.getPendingImageUri(artworkKey) ??
				resolveLocalUri?.(artworkKey, size) ??
				(grant &&
					context.api.artwork.buildSignedUrl(
						artworkKey,
						size,
						grant,
					));
		});
		this.maintainGrant().catch(context.reportError);
	}

	private async maintainGrant(): Promise<void> {
		const { api, connectivity, signal, storage, store } = this.context;
		const storedGrant = await storage.readValue<ArtworkGrant>(GRANT_KEY);
		store.set(this.grantAtom, storedGrant?.grant ?? null);
		while (!signal.aborted) {
			const renewedGrant = await api.artwork.getGrant().catch(() => null);
			if (renewedGrant) {
				store.set(this.grantAtom, renewedGrant.grant);
				await storage.writeEntries([[GRANT_KEY, renewedGrant]]);
			}
			await waitForDelay(
				renewedGrant ? RENEWAL_INTERVAL_MS : RETRY_DELAY_MS,
				signal,
			);
			await connectivity.waitUntilOnline(signal);
		}
	}
}
