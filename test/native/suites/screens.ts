import { readdirSync } from "node:fs";
import { join } from "node:path";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { bulkEditTrackIdsAtom } from "~/actions/track-editing";
import { assertRenderable } from "../support/assert-renderable";
import { phone, setWindowSize } from "../support/phone";

/** The routes of a signed-out user, which the sign-in journey renders. */
const SIGN_IN_ROUTES = ["/code", "/welcome"];
const TEXT_BY_ROUTE = {
	"/": "Vacancy",
	"/albums": "Off Season",
	"/artists": "1 artist",
	"/playlists": "Road Trip",
	"/mixes": "Recent Mix",
	"/search": "Find any song, album, artist or playlist you have.",
	"/albums/[id]": "Vacancy",
	"/artists/[id]": "Off Season",
	"/playlists/[id]": "Vacancy",
	"/playlists/[id]/add": "Done",
	"/playlists/[id]/edit": "Vacancy",
	"/mixes/[kind]": "Vacancy",
	"/lists/[slug]": "Vacancy",
	"/repair": "Your albums look right",
	"/upload": "Choose files",
	"/downloads": "No downloads yet",
	"/account": "Appearance",
	"/account/plans": "Plans",
	"/account/devices": "Devices",
	"/account/deleted": "Nothing here",
	"/account/export": "Export library",
	"/account/data": "The data we keep",
	"/account/delete": "Delete account",
	"/tracks/[id]/edit": "Replace artwork",
	"/tracks/edit": "Edit 2 songs",
	"/albums/[id]/edit": "Edit album",
	"/now-playing": "Deep End",
	"/queue": "Clear upcoming",
	"/lyrics": "No lyrics",
	"/chapters": "No chapters",
	"/+not-found": "There's nothing here",
};

function listRoutes(): string[] {
	return readdirSync(join(__dirname, "../../../front/src/app"), {
		recursive: true,
	})
		.filter((path) => /(?<!_layout)\.tsx$/.test(path))
		.map((path) => path.replace(/\(.+?\)\/|\.tsx$/g, ""))
		.map((path) => `/${path.replace(/\/?index$/, "")}`);
}

test("this suite lists every route", () => {
	expect([...SIGN_IN_ROUTES, ...Object.keys(TEXT_BY_ROUTE)].sort()).toEqual(
		listRoutes().sort(),
	);
});

async function renderRoutes(routes: string[]) {
	const app = await phone.launchSignedIn(
		["Deep End", "Vacancy"].map((title) => ({
			title,
			album: "Off Season",
			artist: "Lido Signal",
			durationMs: 61_500,
		})),
	);
	const { store, trackIds, account } = app;
	const { albums, artists, playlists } = account.library;
	const parametersBySegment = {
		albums: store.get(albums.getListAtom("title")).ids[0],
		artists: store.get(artists.getListAtom("name")).ids[0],
		playlists: await playlists.createPlaylist("Road Trip", trackIds),
		tracks: trackIds[0],
		mixes: "recentlyAdded",
		lists: "recently-added",
	};
	store.set(bulkEditTrackIdsAtom, trackIds);
	account.player.playTracks(trackIds);
	await app.renderScreens();

	for (const route of routes) {
		const text = TEXT_BY_ROUTE[route];
		const parameter = parametersBySegment[route.split("/")[1]];
		await act(async () => router.push(route.replace(/\[.+\]/, parameter)));

		await screen.findAllByText(text, undefined, {
			onTimeout: () => new Error(`${route} does not show "${text}"`),
		});
		assertRenderable(screen.toJSON());
		if (router.canGoBack()) await act(async () => router.back());
	}
}

test("every screen renders on a phone", () =>
	renderRoutes(Object.keys(TEXT_BY_ROUTE)));

test("the wide layouts render on a tablet in landscape", async () => {
	setWindowSize(1180, 820);

	await renderRoutes(["/", "/albums/[id]", "/tracks/[id]/edit", "/queue"]);
});
