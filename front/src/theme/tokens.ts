export const BREAKPOINTS = {
	xs: 0,
	sm: 576,
	md: 768,
	wide: 900,
	lg: 992,
	xl: 1200,
} as const;

export const SIZES = {
	touchTarget: 48,
	row: 72,
	rowArtwork: 56,
	sidebar: 240,
	tabBar: 72,
	form: 440,
	column: 760,
	/** The content width from which a screen's cards form two columns. */
	twoColumns: 880,
} as const;

export const DURATIONS_MS = {
	fade: 200,
	backdrop: 300,
	progress: 500,
} as const;

export const RADII = { base: 8, card: 12, sheet: 16, pill: 999 } as const;

export const TYPE_SCALE = {
	display: { fontSize: 40, lineHeight: 46, fontWeight: "600" },
	title: { fontSize: 28, lineHeight: 34, fontWeight: "600" },
	heading: { fontSize: 21, lineHeight: 26, fontWeight: "500" },
	subheading: { fontSize: 17.5, lineHeight: 26, fontWeight: "400" },
	item: { fontSize: 15.75, lineHeight: 24, fontWeight: "500" },
	body: { fontSize: 14, lineHeight: 21, fontWeight: "400" },
	label: { fontSize: 14, lineHeight: 21, fontWeight: "500" },
	caption: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
	index: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
} as const;

const light = {
	colors: {
		background: "#efefef",
		text: "#242120",
		secondary: "rgba(0, 0, 0, 0.66)",
		divider: "rgba(0, 0, 0, 0.14)",
		outline: "rgba(0, 0, 0, 0.3)",
		/** Fields, hovered rows and cards. */
		fill: "rgba(0, 0, 0, 0.06)",
		/** Sheets, menus and toasts. */
		surface: "#f8f8f8",
		glass: "rgba(248, 248, 248, 0.72)",
		/** Opaque, because nothing blurs the content under a border. */
		glassBorder: "#d4d4d4",
		button: "#242120",
		onButton: "#ffffff",
		error: "#93140f",
		scrim: "rgba(0, 0, 0, 0.4)",
	},
};

export type ColorName = keyof typeof light.colors;

const dark: typeof light = {
	colors: {
		background: "#242120",
		text: "#ffffff",
		secondary: "rgba(255, 255, 255, 0.74)",
		divider: "rgba(255, 255, 255, 0.13)",
		outline: "rgba(255, 255, 255, 0.32)",
		fill: "rgba(255, 255, 255, 0.07)",
		surface: "#302c2b",
		glass: "rgba(44, 40, 39, 0.72)",
		glassBorder: "#454140",
		button: "#efefef",
		onButton: "#000000",
		error: "#ffb4ab",
		scrim: "rgba(0, 0, 0, 0.5)",
	},
};

export const THEMES = { light, dark };
export type ThemeName = keyof typeof THEMES;
