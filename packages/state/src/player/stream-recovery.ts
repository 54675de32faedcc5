import { ApiError, hasErrorCode } from "@cratewell/api/api-error";
import { reportUnexpectedError } from "../sync/background-task";
import type { PlayerState, ProblemCause } from "./player-state";
import type { SourceLoader } from "./source-loader";

/** Getting this far from the position of an error counts as playing again. A damaged frame never does. */
const RECOVERED_DISTANCE_MS = 1_500;
/** Music that returned after a longer outage would startle, so it stays paused. */
const MAX_OUTAGE_MS = 30 * 60_000;

/** Decides what follows a failure: one retry on a new link, a wait for the network, or a stop with the reason. */
export class StreamRecovery {
	private readonly state: PlayerState;
	private readonly loader: SourceLoader;
	private readonly pausePlayback: () => void;
	/** Null while the one retry is unused. */
	private retryPositionMs: number | null = null;
	private lastActiveAtMs = 0;

	constructor(
		state: PlayerState,
		loader: SourceLoader,
		pausePlayback: () => void,
	) {
		this.state = state;
		this.loader = loader;
		this.pausePlayback = pausePlayback;
		state.onEvents(["trackStarted", "resumed", "seeked"], () => {
			this.retryPositionMs = null;
		});
		state.onEvents(["trackStarted", "resumed", "progressed"], () => {
			this.lastActiveAtMs = Date.now();
		});
		state.watchAtoms([state.context.connectivity.isOnlineAtom], () => {
			if (state.isOnline) this.resumeAfterOutage();
		});
	}

	/** Outputs do not report the HTTP status, so every error is first treated as an expired link. */
	async handleOutputError(sourceId: string): Promise<void> {
		const { state, loader, retryPositionMs } = this;
		const canRetry =
			retryPositionMs === null ||
			state.positionMs - retryPositionMs > RECOVERED_DISTANCE_MS;
		if (!state.isPlaying) return loader.suspendOutput();
		if (canRetry) {
			this.retryPositionMs = state.positionMs;
			return loader.loadCurrent({ mustStream: state.isOnline });
		}
		await state.context.connectivity.probeServer();
		if (!loader.isCurrentSource(sourceId)) return;
		loader.suspendOutput();
		if (state.isOnline || state.store.get(state.sourceAtom)?.isLocal)
			this.stopWithProblem({ kind: "unplayable" });
		else state.store.set(state.loadStatusAtom, "waitingForNetwork");
	}

	handleOpenError(error: unknown): void {
		const { state } = this;
		reportUnexpectedError(state.context, error);
		if (
			hasErrorCode(error, "unreachable") ||
			hasErrorCode(error, "service_unavailable")
		) {
			state.store.set(state.loadStatusAtom, "waitingForNetwork");
			// Starts the probes whose success ends the wait.
			state.context.connectivity.setReachability(false);
		} else if (error instanceof ApiError)
			this.stopWithProblem({ kind: "refused", message: error.message });
		else this.stopWithProblem({ kind: "unplayable" });
	}

	/** Probes the server at once if playback is waiting for it, and restarts the outage limit. */
	retryConnection(): void {
		const { store, loadStatusAtom, context } = this.state;
		if (store.get(loadStatusAtom) !== "waitingForNetwork") return;
		this.lastActiveAtMs = Date.now();
		context.connectivity.probeServer();
	}

	private stopWithProblem(cause: ProblemCause): void {
		const { store, problemAtom, track, isPlaying } = this.state;
		if (!track || !isPlaying) return;
		this.pausePlayback();
		store.set(problemAtom, { ...cause, trackId: track.id });
	}

	/** Reloads a stalled stream too, since the output's own retry may be far off. */
	private resumeAfterOutage(): void {
		const { store, isPlaying, loadStatusAtom } = this.state;
		if (!isPlaying || store.get(loadStatusAtom) === "ready") return;
		this.retryPositionMs = null;
		if (Date.now() - this.lastActiveAtMs > MAX_OUTAGE_MS)
			this.pausePlayback();
		this.loader.loadCurrent();
	}
}
