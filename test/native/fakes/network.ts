type ConnectionType = "wifi" | "cellular" | "none";
type Listener = (state: { type: ConnectionType; isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let type: ConnectionType = "wifi";
let isPollingEnabled = true;

function getState() {
	return { type, isConnected: type !== "none" };
}

export const netInfoModule = {
	configure({ reachabilityShouldRun = () => true }) {
		isPollingEnabled = reachabilityShouldRun();
		listeners.clear();
	},
	addEventListener(listener: Listener) {
		if (isPollingEnabled)
			throw new Error("netinfo polls a Google host by default");
		listeners.add(listener);
		queueMicrotask(() => listener(getState()));
		return () => listeners.delete(listener);
	},
};

export const network = {
	setConnection(nextType: ConnectionType) {
		type = nextType;
		for (const listener of listeners) listener(getState());
	},
	reset() {
		type = "wifi";
		isPollingEnabled = true;
	},
};
