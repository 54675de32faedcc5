import { expect, it } from "vitest";
import { getNaturalAlignment } from "./text-direction";

it.each([
	["Deep End", "left"],
	["夜空", "left"],
	["1967", "left"],
	["Live in القاهرة", "left"],
	["أغنية الليل", "right"],
	["01. שיר הערב", "right"],
])("aligns %s to the %s", (text, expected) => {
	expect(getNaturalAlignment(text)).toBe(expected);
});
