import { useRef, useState } from "react";
import { Gesture, State } from "react-native-gesture-handler";
import {
	beginDrag,
	getValueAt,
	roundToStep,
	type SliderDrag,
	type SliderScale,
	updateDrag,
} from "./slider-drag";

export interface SliderPreview {
	value: number;
	isSlowed: boolean;
}

export interface SliderCallbacks {
	/** Called while dragging, and with null when the drag ends. */
	onPreview?(preview: SliderPreview | null): void;
	onChange(value: number): void;
}

export function useSliderGesture(
	scale: SliderScale & { height: number },
	value: number,
	{ onPreview, onChange }: SliderCallbacks,
) {
	const dragRef = useRef<SliderDrag>(null);
	const [previewValue, setPreviewValue] = useState<number>();

	function publishDrag(drag: SliderDrag | null) {
		const preview = drag && {
			value: roundToStep(scale, drag.value),
			isSlowed: drag.slowdownLevel > 0,
		};
		dragRef.current = drag;
		setPreviewValue(preview?.value);
		onPreview?.(preview);
	}

	const gesture = Gesture.Pan()
		.runOnJS(true)
		.enabled(scale.width > 0 && scale.maximum > 0)
		.minDistance(1)
		.onBegin(({ x }) => publishDrag(beginDrag(scale, value, x)))
		.onUpdate(({ x, y }) => {
			if (dragRef.current)
				publishDrag(
					updateDrag(scale, dragRef.current, x, y - scale.height / 2),
				);
		})
		.onFinalize(({ state }, hasMoved) => {
			const drag = dragRef.current;
			if (drag && state !== State.CANCELLED)
				onChange(
					roundToStep(
						scale,
						hasMoved ? drag.value : getValueAt(scale, drag.x),
					),
				);
			publishDrag(null);
		});
	return { gesture, previewValue };
}
