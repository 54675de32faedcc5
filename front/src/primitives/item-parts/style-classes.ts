// For browsers. Setting one class is several times faster than setting an inline style's properties.
import type { CSSProperties } from "react";

const UNITLESS_PROPERTY =
	/^(aspectRatio|flex|flexGrow|flexShrink|fontWeight|opacity|zIndex)$/;

const classNamesByStyle = new Map<string, string>();
const sheet = new CSSStyleSheet();
document.adoptedStyleSheets.push(sheet);

function insertClass(style: CSSProperties): string {
	const index = classNamesByStyle.size;
	const className = `item-${index}`;
	sheet.insertRule(`.${className} {}`, index);
	const rule = sheet.cssRules[index] as CSSStyleRule;
	for (const [property, value] of Object.entries(style)) {
		const isLength =
			typeof value === "number" && !UNITLESS_PROPERTY.test(property);
		Reflect.set(
			rule.style,
			property,
			isLength ? `${value}px` : (value ?? ""),
		);
	}
	return className;
}

/** Returns a CSS class for `style`. Classes are never removed, so keep values that differ by item out of it. */
export function getStyleClass(style: CSSProperties = {}): string {
	const key = JSON.stringify(style);
	let className = classNamesByStyle.get(key);
	if (!className) {
		className = insertClass(style);
		classNamesByStyle.set(key, className);
	}
	return className;
}
