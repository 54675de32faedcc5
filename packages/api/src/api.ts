import { createAccountEndpoints } from "./endpoints/account";
import { createArtworkEndpoints } from "./endpoints/artwork";
import { createAuthEndpoints } from "./endpoints/auth";
import { createLibraryEndpoints } from "./endpoints/library";
import { createPlaybackEndpoints } from "./endpoints/playback";
import { createUploadEndpoints } from "./endpoints/uploads";
import { HttpClient, type HttpClientOptions } from "./http-client";

export function createApi(options: HttpClientOptions) {
	const http = new HttpClient(options);
	return {
		account: createAccountEndpoints(http),
		artwork: createArtworkEndpoints(http),
		auth: createAuthEndpoints(http),
		library: createLibraryEndpoints(http),
		playback: createPlaybackEndpoints(http),
		uploads: createUploadEndpoints(http),
	};
}

export type Api = ReturnType<typeof createApi>;
