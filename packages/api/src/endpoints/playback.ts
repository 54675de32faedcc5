import type { PlaybackReport, PlaybackState } from "@cratewell/models/playback";
import type { AudioCopy, StreamLink } from "@cratewell/models/stream";
import type { HttpClient } from "../http-client";

export function createPlaybackEndpoints(http: HttpClient) {
	return {
		getStreamLink: (trackId: string, copy: AudioCopy) =>
			http.sendRequest<StreamLink>("GET", `/tracks/${trackId}/stream`, {
				params: { copy },
			}),
		reportState: (data: PlaybackReport) =>
			http.sendRequest("POST", "/playback-state", { data }),
		getOtherDeviceState: () =>
			http.sendRequest<PlaybackState | undefined>(
				"GET",
				"/playback-state",
			),
	};
}
