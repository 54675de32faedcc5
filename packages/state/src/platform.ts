export type Unsubscribe = () => void;

/** Durable storage of JSON-compatible values. */
export interface KeyValueStore {
	readValue<Value>(key: string): Promise<Value | undefined>;
	/** Returns the entries whose key starts with `prefix`, in key order. */
	readEntries<Value>(prefix: string): Promise<Map<string, Value>>;
	/**
	 * `undefined` deletes a key. A crash can stop the write between two entries, never inside one,
	 * so put an entry that marks the others as complete, such as a cursor, last.
	 */
	writeEntries(
		entries: readonly (readonly [key: string, value: unknown])[],
	): Promise<void>;
	deleteAllEntries(): Promise<void>;
}

interface TokenStore {
	/** Resolves to null if there is no token. Rejects if the store cannot be read now. */
	readToken(): Promise<string | null>;
	writeToken(token: string): Promise<void>;
	deleteToken(): Promise<void>;
}

export interface NetworkStatus {
	isConnected: boolean;
	isCellular: boolean;
}

/** Coordinates the running instances of the app that share storage: browser tabs, or the one process on a phone. */
export interface InstanceCoordinator {
	/** Runs `task` while no other task of any instance holds the lock `name`. Not reentrant. */
	runExclusive<Result>(
		name: string,
		task: () => Promise<Result>,
	): Promise<Result>;
	/**
	 * Like `runExclusive`, for a task that waits for the network. Another instance takes the lock if the
	 * system freezes this one, so `task` must be safe to resume after the other's has run.
	 */
	runPreemptible: InstanceCoordinator["runExclusive"];
	/** Sends to the other instances only. */
	broadcastMessage(topic: string, message: unknown): void;
	onMessage<Message>(
		topic: string,
		listener: (message: Message) => void,
	): Unsubscribe;
}

/** The parts of the operating system or browser that every engine may use. */
export interface Platform {
	serverUrl: string;
	deviceName: string;
	tokenStore: TokenStore;
	instances: InstanceCoordinator;
	createId(): string;
	openKeyValueStore(name: string): KeyValueStore;
	/** Calls `listener` with the current status, then on each change. */
	onNetworkChange(listener: (status: NetworkStatus) => void): Unsubscribe;
	onForeground(listener: () => void): Unsubscribe;
}
