/** The drag slows by one level each time the pointer moves this much further from the track. */
const LEVEL_DISTANCE = 48;
const MAX_SLOWDOWN_LEVEL = 3;
const FINEST_PIXELS_PER_STEP = 4;
/** A touch this close to the thumb picks it up where it is. */
const THUMB_GRAB_DISTANCE = 16;

export interface SliderScale {
	width: number;
	maximum: number;
	step: number;
}

export interface SliderDrag {
	x: number;
	value: number;
	/** Zero while the thumb follows the pointer. */
	slowdownLevel: number;
}

export function clampValue(value: number, maximum: number): number {
	return Math.min(Math.max(value, 0), maximum);
}

export function getValueAt({ width, maximum }: SliderScale, x: number): number {
	return clampValue((x / width) * maximum, maximum);
}

export function roundToStep(
	{ step, maximum }: SliderScale,
	value: number,
): number {
	return clampValue(Math.round(value / step) * step, maximum);
}

export function beginDrag(
	scale: SliderScale,
	value: number,
	x: number,
): SliderDrag {
	const thumbX = (value / scale.maximum) * scale.width;
	const isOnThumb = Math.abs(x - thumbX) <= THUMB_GRAB_DISTANCE;
	return {
		x,
		value: isOnThumb ? value : getValueAt(scale, x),
		slowdownLevel: 0,
	};
}

/** `distanceY` is measured from the track. At the slowest level every step can be reached, whatever the range. */
export function updateDrag(
	{ width, maximum, step }: SliderScale,
	drag: SliderDrag,
	x: number,
	distanceY: number,
): SliderDrag {
	const slowdownLevel = Math.min(
		Math.floor(Math.abs(distanceY) / LEVEL_DISTANCE),
		MAX_SLOWDOWN_LEVEL,
	);
	const fullSpeed = maximum / width;
	const slowestSpeed = Math.min(fullSpeed, step) / FINEST_PIXELS_PER_STEP;
	const speed =
		fullSpeed *
		(slowestSpeed / fullSpeed) ** (slowdownLevel / MAX_SLOWDOWN_LEVEL);
	return { x, value: drag.value + (x - drag.x) * speed, slowdownLevel };
}
