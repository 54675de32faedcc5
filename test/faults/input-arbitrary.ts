import fc from "fast-check";

/** The part of JSON Schema that the OpenAPI document uses. */
interface JsonSchema {
	type?: string;
	format?: string;
	enum?: unknown[];
	anyOf?: JsonSchema[];
	items?: JsonSchema;
	properties?: Record<string, JsonSchema>;
	required?: string[];
}

const EDGE_STRINGS = [
	"",
	" ",
	"\0",
	"\ud800",
	"a0",
	"../..",
	"'; --",
	"%",
	"x.mp3",
	"a".repeat(64),
	"é".repeat(1_000),
	"x".repeat(1_001),
];
const EDGE_NUMBERS = [
	0,
	1,
	-1,
	0.5,
	2 ** 31 - 1,
	2 ** 31,
	Number.MAX_SAFE_INTEGER,
	1e308,
];
const EDGE_TIMES = [
	"2026-01-01T00:00:00Z",
	"0000-01-01T00:00:00Z",
	"1970-01-01T00:00:00Z",
	"9999-12-31T23:59:59-23:59",
	"2026-02-30T00:00:00Z",
];

function buildTypedArbitrary(
	schema: JsonSchema,
	knownIds: string[],
): fc.Arbitrary<unknown> {
	const build = (child: JsonSchema) => buildInputArbitrary(child, knownIds);
	if (schema.enum) return fc.constantFrom(...schema.enum);
	if (schema.anyOf) return fc.oneof(...schema.anyOf.map(build));
	if (schema.items) return fc.array(build(schema.items), { maxLength: 3 });
	if (schema.properties) {
		const fields = Object.entries(schema.properties).map(
			([name, child]) => [name, build(child)],
		);
		return fc.record(Object.fromEntries(fields), {
			requiredKeys: schema.required ?? [],
		});
	}
	if (schema.format === "uuid") return fc.constantFrom(...knownIds);
	if (schema.format === "date-time") return fc.constantFrom(...EDGE_TIMES);
	if (schema.type === "boolean") return fc.boolean();
	if (schema.type === "integer" || schema.type === "number")
		return fc.oneof(fc.nat(3), fc.constantFrom(...EDGE_NUMBERS));
	return fc.oneof(
		fc.string({ unit: "binary" }),
		fc.constantFrom(...EDGE_STRINGS),
	);
}

/** Mostly edge values of the right type, so that many inputs pass validation and reach the database. */
export function buildInputArbitrary(
	schema: JsonSchema,
	knownIds: string[],
): fc.Arbitrary<unknown> {
	return fc.oneof(
		{ weight: 9, arbitrary: buildTypedArbitrary(schema, knownIds) },
		{ weight: 1, arbitrary: fc.jsonValue({ maxDepth: 1 }) },
	);
}
