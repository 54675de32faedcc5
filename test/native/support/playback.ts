import { waitFor } from "@testing-library/react-native";
import { nativePlayer } from "../fakes/track-player";

/** Waits until `title` is audible, or with undefined until nothing is. */
export function waitForPlayingTitle(title: string | undefined) {
	return waitFor(() =>
		expect(nativePlayer.getPlayingTrack()?.title).toBe(title),
	);
}

export function waitForNativeQueue(titles: string[]) {
	return waitFor(() =>
		expect(nativePlayer.getState().queue.map(({ title }) => title)).toEqual(
			titles,
		),
	);
}
