import { Activity, type PropsWithChildren } from "react";

export type LayerProps = PropsWithChildren<{ isVisible: boolean }>;

/** One of several views that take turns to fill their parent. It stays mounted while hidden. */
export function Layer({ isVisible, children }: LayerProps) {
	return (
		<Activity mode={isVisible ? "visible" : "hidden"}>{children}</Activity>
	);
}
