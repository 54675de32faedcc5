/** The colours of the crate illustration. They also tint a screen that has no artwork to take them from. */
export const BRAND_COLORS = {
	orange: "#ee6a3b",
	yellow: "#f4b63f",
	blue: "#31479e",
	teal: "#1f8a84",
	pink: "#e58fa6",
};
