import { describe, expect, test } from "vitest";
import { PALETTES } from "@/theme/palettes";

const SURFACES = ["page", "card", "sheet", "inset", "panel"];
const TEXT_COLORS = ["text", "muted", "link", "error", "warning", "success"];
const TINTS = [
	"violet",
	"blue",
	"amber",
	"emerald",
	"rose",
	"cyan",
	"orange",
	"slate",
	"lime",
	"pink",
	"teal",
	"indigo",
];

function listPairs(foregrounds: string[], backgrounds: string[]) {
	return foregrounds.flatMap((foreground) =>
		backgrounds.map((background) => [foreground, background]),
	);
}

/** The relative luminance of WCAG 2. */
function getLuminance(color: string) {
	const [red, green, blue] = [...Buffer.from(color.slice(1), "hex")]
		.map((byte) => byte / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))("the %s palette", (_name, palette) => {
	function getContrast(colorNames: string[]) {
		const luminances = colorNames.map((name) => getLuminance(palette[name]) + 0.05);
		return Math.max(...luminances) / Math.min(...luminances);
	}

	test("gives text a contrast of at least 4.5", () => {
		const pairs = [
			...listPairs(TEXT_COLORS, SURFACES),
			...listPairs(["text", "linkOnControl"], ["control"]),
			...listPairs(["onFill"], ["primary", "destructive"]),
		];
		expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
	});

	test("gives icons and field borders a contrast of at least 3", () => {
		const pairs = listPairs([...TINTS, "outline"], ["page", "card", "sheet"]);
		expect(pairs.filter((pair) => getContrast(pair) < 3)).toEqual([]);
	});
});
