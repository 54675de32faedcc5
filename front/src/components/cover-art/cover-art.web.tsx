// In browsers, expo-image and expo-linear-gradient measure themselves after each mount, which costs frames in long lists.
import { useDeferredValue } from "react";
import { FONT_FAMILY } from "~/platform/fonts";
import { getStyleClass } from "~/primitives/item-parts/style-classes";
import { TYPE_SCALE } from "~/theme/tokens";
import { CachedImage } from "./cached-image";
import type { CoverImageProps, CoverInitialsProps } from "./cover-art-props";

export function CoverImage(props: CoverImageProps) {
	const { frame, uri, backgroundColor, onError } = props;
	// Starting each request would delay the text of new rows, so their colours stand in for a frame.
	const hasImage = useDeferredValue(uri, "") === uri;
	if (props.blurhash) return <CachedImage {...props} />;
	const className = getStyleClass({
		...frame,
		display: "block",
		flexShrink: 0,
		objectFit: "cover",
		pointerEvents: "none",
	});
	return (
		<div className={className} style={{ backgroundColor }}>
			{hasImage && (
				<img
					key={uri}
					alt=""
					src={uri}
					decoding="async"
					draggable={false}
					onError={onError}
					className={className}
				/>
			)}
		</div>
	);
}

export function CoverInitials({
	frame,
	initials,
	colors,
	fontSize,
}: CoverInitialsProps) {
	return (
		<div
			aria-hidden
			style={{
				...frame,
				flexShrink: 0,
				display: "grid",
				placeItems: "center",
				background: `linear-gradient(135deg, ${colors.join(", ")})`,
				color: "#ffffff",
				fontFamily: FONT_FAMILY,
				fontSize,
				fontWeight: TYPE_SCALE.item.fontWeight,
			}}
		>
			{initials}
		</div>
	);
}
