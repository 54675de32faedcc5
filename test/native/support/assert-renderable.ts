import type { ReactTestRendererNode } from "react-test-renderer";

/** Fails on what Jest and browsers render, but a device throws on. */
export function assertRenderable(
	node: ReactTestRendererNode | ReactTestRendererNode[],
	isInText = false,
) {
	if (Array.isArray(node)) {
		for (const child of node) assertRenderable(child, isInText);
	} else if (typeof node === "string") {
		if (!isInText) throw new Error(`"${node}" is outside a Text`);
	} else {
		const {
			min = 0,
			max = 0,
			now = 0,
		} = node.props.accessibilityValue ?? {};
		const values = [
			node.props["aria-valuemin"] ?? min,
			node.props["aria-valuemax"] ?? max,
			node.props["aria-valuenow"] ?? now,
		];
		if (!values.every(Number.isInteger))
			throw new Error(`Accessibility values ${values} must be integers`);
		assertRenderable(node.children ?? [], node.type === "Text");
	}
}
