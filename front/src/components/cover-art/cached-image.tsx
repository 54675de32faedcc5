import { Image } from "expo-image";
import type { CoverImageProps } from "./cover-art-props";

export function CachedImage({
	frame,
	uri,
	cacheKey,
	backgroundColor,
	blurhash,
	onError,
}: CoverImageProps) {
	return (
		<Image
			aria-hidden
			alt=""
			source={{ uri, cacheKey }}
			placeholder={blurhash ? { blurhash } : undefined}
			recyclingKey={cacheKey}
			onError={onError}
			style={{ ...frame, backgroundColor }}
		/>
	);
}
