import { describe, expect, it } from "vitest";
import { LIMITS } from "./limits";
import { findUploadRefusal } from "./upload-refusal";

const acceptedInput = {
	fileName: "Song.FLAC",
	sizeBytes: LIMITS.audioFileBytes,
	isSuspended: false,
	hasAcceptedOwnership: true,
	hasDuplicate: false,
	undoesDeletion: false,
	trackCount: LIMITS.tracksPerAccount - 1,
	usedBytes: 1,
	quotaBytes: LIMITS.audioFileBytes + 1,
};

const violationsInOrder = [
	["account_suspended", { isSuspended: true }],
	["ownership_required", { hasAcceptedOwnership: false }],
	["unsupported_format", { fileName: "Song.ogg" }],
	["file_too_large", { sizeBytes: LIMITS.audioFileBytes + 1 }],
	["already_in_library", { hasDuplicate: true }],
	["deleted_earlier", { undoesDeletion: true }],
	["limit_exceeded", { trackCount: LIMITS.tracksPerAccount }],
	["quota_exceeded", { usedBytes: 2 }],
];

describe("findUploadRefusal", () => {
	it("accepts a file that reaches every limit exactly", () => {
		expect(findUploadRefusal(acceptedInput, acceptedInput)).toBeNull();
	});

	it.each(violationsInOrder.map(([code], index) => [code, index]))(
		"reports %s before every later refusal",
		(code, index) => {
			const violations = violationsInOrder
				.slice(index)
				.map(([, violation]) => violation);
			const input = Object.assign({ ...acceptedInput }, ...violations);
			expect(findUploadRefusal(input, input)?.code).toBe(code);
		},
	);
});
