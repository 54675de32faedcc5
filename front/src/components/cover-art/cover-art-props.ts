/** A plain object, since browsers would turn a stylesheet entry for each cover's colours into a CSS class. */
interface CoverFrame {
	width: number | "100%";
	aspectRatio: number;
	borderRadius: number;
}

export interface CoverImageProps {
	frame: CoverFrame;
	uri: string;
	/** Stays the same when the URI's signature is renewed. */
	cacheKey: string;
	/** Shown while the image loads. */
	backgroundColor?: string;
	blurhash?: string;
	onError(): void;
}

export interface CoverInitialsProps {
	frame: CoverFrame;
	initials: string;
	colors: readonly [string, string];
	fontSize: number;
}
