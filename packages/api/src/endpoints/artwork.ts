import type { ArtworkGrant, ArtworkSize } from "@cratewell/models/artwork";
import type { HttpClient } from "../http-client";

export function createArtworkEndpoints(http: HttpClient) {
	return {
		getGrant: () => http.sendRequest<ArtworkGrant>("GET", "/artwork-grant"),
		clearBrowserCache: () => http.sendRequest("DELETE", "/browser-cache"),
		buildSignedUrl: (
			artworkKey: string,
			size: ArtworkSize,
			grant: string,
		) =>
			`${http.baseUrl}/media/artwork/${artworkKey}?size=${size}&grant=${encodeURIComponent(grant)}`,
	};
}
