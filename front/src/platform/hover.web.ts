/** False on touch screens, where a hover style would stay on whatever was tapped last. */
export const CAN_HOVER = !matchMedia("(pointer: coarse)").matches;
