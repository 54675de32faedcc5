import type { Track } from "@cratewell/models/track";
import { type Atom, atom } from "jotai/vanilla";
import { StoredValue } from "../../sync/stored-value";
import { type Album, isInUnknownAlbum } from "../album";
import type { Albums } from "../albums";
import type { LibraryState } from "../library-state";
import type { TrackEditor } from "../track-editor";
import {
	type AlbumPart,
	describeAlbumPart,
	findSplitAlbums,
} from "./split-albums";
import {
	compareSuggestions,
	groupItems,
	type RepairFields,
	type RepairSuggestion,
	type TrackRepair,
} from "./suggestion";
import { findUntaggedFolders } from "./untagged-folders";

/** Suggests fixes for albums that tags have split. It changes nothing until a suggestion is applied. */
export class AlbumRepair {
	/** Sorted by title, without those dismissed on this device. */
	readonly suggestionsAtom: Atom<readonly RepairSuggestion[]>;
	private readonly state: LibraryState;
	private readonly editor: TrackEditor;
	private readonly dismissedIds: StoredValue<string[]>;
	private readonly partsByAlbum = new WeakMap<Album, AlbumPart>();

	constructor(state: LibraryState, albums: Albums, editor: TrackEditor) {
		this.state = state;
		this.editor = editor;
		this.dismissedIds = new StoredValue<string[]>(
			state.context,
			"library:dismissed-repairs",
			[],
		);
		const albumsVersionAtom = state.createAtom(
			() => albums.getCollection().version,
		);
		this.suggestionsAtom = atom((get) => {
			get(albumsVersionAtom);
			const dismissedIds = new Set(get(this.dismissedIds.valueAtom));
			return this.findSuggestions(
				albums.getCollection().listItems(),
			).filter(({ id }) => !dismissedIds.has(id));
		});
	}

	/** Keep `suggestion` to pass it to `undoSuggestion`. */
	applySuggestion({ repairs }: RepairSuggestion): Promise<void> {
		return this.applyRepairs(repairs);
	}

	undoSuggestion({ repairs }: RepairSuggestion): Promise<void> {
		return this.applyRepairs(
			repairs.map(({ trackId, before, after }) => ({
				trackId,
				before: after,
				after: before,
			})),
		);
	}

	dismissSuggestion(suggestionId: string): Promise<void> {
		return this.dismissedIds.updateValue((ids) => ids.concat(suggestionId));
	}

	/** Skips each field that no longer has its `before` value, so that an edit made in between survives. */
	private applyRepairs(repairs: readonly TrackRepair[]): Promise<void> {
		const edits = repairs.map(({ trackId, before, after }) => {
			const track = this.state.tracks.getItem(trackId);
			const fieldNames = (
				Object.keys(after) as (keyof RepairFields)[]
			).filter((name) => track?.[name] === before[name]);
			return {
				trackId,
				fields: Object.fromEntries(
					fieldNames.map((name) => [name, after[name]]),
				),
			};
		});
		return this.editor.applyChanges(
			groupItems(edits, ({ fields }) => JSON.stringify(fields)).map(
				(group) => ({
					trackIds: group.map(({ trackId }) => trackId),
					fields: group[0].fields,
				}),
			),
		);
	}

	private findSuggestions(albums: Album[]): RepairSuggestion[] {
		const isUnknown = (album: Album) =>
			isInUnknownAlbum({ albumKey: album.key });
		const parts = albums
			.filter((album) => !isUnknown(album))
			.map((album) => this.getPart(album));
		const untaggedTracks = albums
			.filter(isUnknown)
			.flatMap((album) => this.listTracks(album));
		return findSplitAlbums(parts)
			.concat(findUntaggedFolders(untaggedTracks))
			.sort(compareSuggestions);
	}

	private getPart(album: Album): AlbumPart {
		const part =
			this.partsByAlbum.get(album) ??
			describeAlbumPart(album, this.listTracks(album));
		this.partsByAlbum.set(album, part);
		return part;
	}

	private listTracks(album: Album): Track[] {
		return album.trackIds.flatMap(
			(id) => this.state.tracks.getItem(id) ?? [],
		);
	}
}
