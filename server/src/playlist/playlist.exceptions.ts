import { LIMITS } from "@cratewell/models/limits";
import {
	ApiException,
	RecordNotFoundException,
} from "../exceptions/api.exception";

export class PlaylistNotFoundException extends RecordNotFoundException {
	constructor() {
		super("Playlist");
	}
}

export class PlaylistFullException extends ApiException {
	constructor() {
		super(
			"limit_exceeded",
			`A playlist holds at most ${LIMITS.entriesPerList.toLocaleString("en")} tracks.`,
		);
	}
}
