import { expect, test } from "vitest";
import { shortenMiddle } from "@/utils/shortenMiddle";

test.each([
	["keeps a text that fits", "Lease 2026", 1, "Lease 2026"],
	["keeps both ends", "abcdefghijkl", 0.5, "abc…jkl"],
	[
		"starts the end at a word",
		"Signed tenancy agreement appendix B",
		0.8,
		"Signed tenancy…appendix B",
	],
	["splits no emoji", "👨‍👩‍👧👨‍👩‍👧👍🏽👍🏽", 0.5, "👨‍👩‍👧…👍🏽"],
])("%s", (_title, text, keptFraction, expected) => {
	expect(shortenMiddle(text, keptFraction)).toBe(expected);
});
