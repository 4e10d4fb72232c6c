import { describe, expect, it } from "vitest";
import { hashInteger } from "../../support/scenes/random";
import {
	createPolygon,
	DESK_COLOR,
	detectCorners,
	drawPaper,
	drawParagraph,
	drawPhoto,
	getCornerError,
	PAGE_CORNERS,
	PAPER_COLOR,
	PHOTO_SIZE,
	PRINTED_PAGE,
} from "./drawPhoto";

async function detectInPhoto(backgroundColor: string, ...shapes: string[]) {
	const data = await drawPhoto(backgroundColor, ...shapes)
		.raw()
		.toBuffer();
	return detectCorners({ data, ...PHOTO_SIZE });
}

describe("detectOutline", () => {
	it("returns subpixel corners clockwise from the top left", async () => {
		const corners = await detectInPhoto(DESK_COLOR, PRINTED_PAGE);
		expect(getCornerError(corners, PAGE_CORNERS)).toBeLessThan(0.5);
	});

	it.each([
		["on a white desk", "#e3e2df", PRINTED_PAGE],
		["on a desk that differs only in hue", "#f8ece2", PRINTED_PAGE],
		["that is blank", DESK_COLOR, drawPaper(PAGE_CORNERS)],
		[
			"on a dark mat",
			"#c9b08f",
			`<rect x="12" y="20" width="264" height="345" fill="#222"/>${PRINTED_PAGE}`,
		],
		[
			"with a thumb over a corner",
			DESK_COLOR,
			`${PRINTED_PAGE}<ellipse cx="25" cy="326" rx="42" ry="20" fill="#d9a184"/>`,
		],
		[
			"under a hard shadow",
			DESK_COLOR,
			`${PRINTED_PAGE}<path d="M0 230L288 205V384H0" opacity="0.45"/>`,
		],
	])("finds a page %s", async (_name, backgroundColor, shapes) => {
		const corners = await detectInPhoto(backgroundColor, shapes);
		expect(getCornerError(corners, PAGE_CORNERS)).toBeLessThan(2);
	});

	it("bounds a receipt that leaves the photo by the frame", async () => {
		const receipt = createPolygon([84, 0], [206, 0], [214, 340], [76, 336]);
		const corners = await detectInPhoto(
			DESK_COLOR,
			drawPaper(receipt),
			drawParagraph(95, 2, 100, 310),
		);
		expect(getCornerError(corners, receipt)).toBeLessThan(2);
	});

	it.each([
		["text", drawParagraph(30, 120, 228, 170)],
		[
			"a framed paragraph",
			`<path d="M40 120H248V290H40Z" fill="none" stroke="#111"/>${drawParagraph(52, 132, 184, 146)}`,
		],
		[
			"a picture",
			'<path d="M30 120H258V290H30Z" fill="#47a"/><circle cx="120" cy="200" r="40" fill="#fc3"/>',
		],
	])("keeps all of a full-frame page with %s", async (_name, content) => {
		expect(await detectInPhoto(PAPER_COLOR, drawParagraph(30, 36, 228, 50), content)).toBeNull();
	});

	it("returns null for a desk with only a phone on it", async () => {
		const phone = '<rect x="90" y="90" width="100" height="200" rx="10" fill="#151515"/>';
		expect(await detectInPhoto(DESK_COLOR, phone)).toBeNull();
	});

	it.each(["black", "white"])("returns null for a uniformly %s image", async (color) => {
		expect(await detectInPhoto(color)).toBeNull();
	});

	it.each([
		[1, 1],
		[384, 1],
		[3, 384],
		[48, 384],
		[384, 384],
	])("returns null for %i x %i pixels of noise", (width, height) => {
		const data = Uint8Array.from({ length: 4 * width * height }, (_, index) => hashInteger(index));
		expect(detectCorners({ data, width, height })).toBeNull();
	});
});
