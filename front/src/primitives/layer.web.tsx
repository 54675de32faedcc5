import type { LayerProps } from "./layer";

/** Unlike the `display: none` of React's Activity, `content-visibility` keeps the layout for when it shows again. */
export function Layer({ isVisible, children }: LayerProps) {
	return (
		<div
			style={{
				position: "absolute",
				inset: 0,
				zIndex: isVisible ? 1 : 0,
				display: "flex",
				flexDirection: "column",
				contain: "strict",
				contentVisibility: isVisible ? "visible" : "hidden",
			}}
		>
			{children}
		</div>
	);
}
