import { Activity, type PropsWithChildren } from "react";

export type LayerProps = PropsWithChildren<{ isVisible: boolean }>;

/** One of several views that fill their parent, of which one is visible. It stays mounted while hidden. */
export function Layer({ isVisible, children }: LayerProps) {
	return (
		<Activity mode={isVisible ? "visible" : "hidden"}>{children}</Activity>
	);
}
