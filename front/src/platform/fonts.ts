/** Embedded in the binary by the expo-font config plugin. */
export const FONT_FAMILY = "Rubik";
