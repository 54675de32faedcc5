import { useEffect, useState } from "react";

/** True once `flag` has been true for `delayMs` without a break. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
	const [hasElapsed, setHasElapsed] = useState(false);
	useEffect(() => {
		if (!flag) return;
		const timeout = setTimeout(() => setHasElapsed(true), delayMs);
		return () => {
			clearTimeout(timeout);
			setHasElapsed(false);
		};
	}, [flag, delayMs]);
	return hasElapsed;
}
