import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { getRectangleCorners } from "@/services/scan/geometry";
import { UnreadablePhotoError } from "@/services/scan/imaging/photoImage";
import { renderPage } from "@/services/scan/imaging/renderPage";
import { photographPage } from "../../support/photographPage";
import {
	type Area,
	createPlainImage,
	drawRectangle,
	getColorError,
	measureArea,
	scanScene,
	skia,
	UNEDITED,
} from "./pagePixels";

const MARK: Area = [10, 10, 40, 40];
const markedScene = { content: drawRectangle(MARK, "black"), tilt: { x: -30, y: 15 } };
const markedPhoto = await photographPage(markedScene);

describe("geometry", () => {
	test("A4 shot at an angle comes out as A4", async () => {
		const { width, height } = await scanScene(markedScene, "original");
		expect(height / width).toBeCloseTo(297 / 210, 2);
	});

	test("a mark comes out within 1 mm of its position on the sheet", async () => {
		const page = await scanScene(markedScene, "original");
		expect(await getColorError(page, [11, 11, 38, 38], [0, 0, 0])).toBeLessThan(2);
		expect((await measureArea(page, [51, 2, 150, 290])).minLevel).toBeGreaterThan(170);
	});

	test.each<[90 | 180 | 270, Area]>([
		[90, [180, 25, 15, 15]],
		[180, [180, 260, 15, 15]],
		[270, [15, 260, 15, 15]],
	])("rotates %d degrees clockwise", async (rotation, expectedArea) => {
		const edit = { ...UNEDITED, corners: markedPhoto.corners, rotation };
		const page = await renderPage(skia, markedPhoto.bytes, edit, "thumbnail");
		expect(await getColorError(page, expectedArea, [0, 0, 0])).toBeLessThan(5);
	});

	test("rejects an outline that crosses itself", async () => {
		const [first, second, third, fourth] = getRectangleCorners({ width: 500, height: 500 });
		const edit = { ...UNEDITED, corners: [first, third, second, fourth] as const };
		await expect(renderPage(skia, markedPhoto.bytes, edit, "standard")).rejects.toThrow(RangeError);
	});
});

describe("size", () => {
	test.each([
		["small", { width: 1240, height: 1754 }],
		["standard", { width: 1654, height: 2339 }],
		["high", { width: 2480, height: 3508 }],
	] as const)("%s quality gives A4 %o", async (quality, expectedSize) => {
		const scale = Math.ceil(expectedSize.width / 210);
		const photo = await createPlainImage(210 * scale, 297 * scale)
			.jpeg()
			.toBuffer();
		const page = await renderPage(skia, photo, UNEDITED, quality);
		expect(page).toMatchObject(expectedSize);
		expect(await sharp(page.bytes).metadata()).toMatchObject({ format: "jpeg", ...expectedSize });
	});

	test.each([
		[1, 1],
		[3, 900],
		[640, 480],
		[400, 5000],
	])("keeps the size of a %dx%d photo", async (width, height) => {
		const photo = await createPlainImage(width, height).png().toBuffer();
		const page = await renderPage(skia, photo, { ...UNEDITED, look: "color" }, "standard");
		expect(page).toMatchObject({ width, height });
	});

	test("a thumbnail averages fine lines", async () => {
		const rows = Buffer.from(Array.from({ length: 2000 }, (_, row) => (row % 2) * 255));
		const column = sharp(rows, { raw: { width: 1, height: 2000, channels: 1 } });
		const photo = await column.extend({ right: 1499, extendWith: "copy" }).png().toBuffer();
		const page = await renderPage(skia, photo, UNEDITED, "thumbnail");
		expect((await measureArea(page, [5, 5, 200, 287])).minLevel).toBeGreaterThan(120);
	});
});

describe("input", () => {
	test.each([1, 2, 3, 4, 5, 6, 7, 8])("applies EXIF orientation %d", async (orientation) => {
		const photo = await sharp(markedPhoto.bytes)
			.resize(150)
			.withMetadata({ orientation })
			.toBuffer();
		const page = await renderPage(skia, photo, UNEDITED, "high");
		const actual = await sharp(page.bytes).greyscale().raw().toBuffer();
		const expected = await sharp(photo).autoOrient().greyscale().raw().toBuffer();
		const wrongPixels = actual.filter((level, index) => Math.abs(level - expected[index]) > 40);
		expect(wrongPixels.length).toBe(0);
	});

	test("drops the photo's metadata", async () => {
		const exif = { IFD0: { Make: "Camera" }, IFD3: { GPSLatitude: "51/1 30/1 0/1" } };
		const photo = await sharp(markedPhoto.bytes).withExif(exif).toBuffer();
		const page = await renderPage(skia, photo, UNEDITED, "standard");
		expect((await sharp(page.bytes).metadata()).exif).toBeUndefined();
	});

	test.each([
		["#00000000", [255, 255, 255]],
		["#00000080", [127, 127, 127]],
	])("draws %s over white", async (background, expected) => {
		const photo = await createPlainImage(100, 140, background).png().toBuffer();
		const page = await renderPage(skia, photo, UNEDITED, "standard");
		expect(await getColorError(page, MARK, expected)).toBeLessThan(2);
	});

	test.each([
		["no bytes", new Uint8Array()],
		["text", Buffer.from("not an image")],
		["a JPEG cut off in its header", markedPhoto.bytes.subarray(0, 100)],
	])("rejects %s", async (_name, bytes) => {
		await expect(renderPage(skia, bytes, UNEDITED, "standard")).rejects.toThrow(
			UnreadablePhotoError,
		);
	});

	test("rejects a photo of 200 megapixels", async () => {
		const image = { width: () => 16320, height: () => 12240, dispose: () => {} };
		vi.spyOn(skia.Skia.Image, "MakeImageFromEncoded").mockReturnValueOnce(image);
		await expect(renderPage(skia, markedPhoto.bytes, UNEDITED, "standard")).rejects.toThrow(
			"16320x12240",
		);
	});

	test("rejects a photo whose lazy decode draws nothing", async () => {
		const surface = skia.Skia.Surface.Make(900, 1200);
		const canvas = Object.assign(surface.getCanvas(), { drawImageOptions: () => {} });
		vi.spyOn(surface, "getCanvas").mockReturnValue(canvas);
		vi.spyOn(skia.Skia.Surface, "Make").mockReturnValueOnce(surface);
		await expect(renderPage(skia, markedPhoto.bytes, UNEDITED, "standard")).rejects.toThrow(
			UnreadablePhotoError,
		);
	});

	test("passes Skia a buffer that holds only the photo", async () => {
		const view = Buffer.concat([Buffer.alloc(16), markedPhoto.bytes]).subarray(16);
		const fromBytes = vi.spyOn(skia.Skia.Data, "fromBytes");
		await renderPage(skia, view, UNEDITED, "thumbnail");
		expect(fromBytes.mock.calls[0][0].buffer.byteLength).toBe(view.length);
	});
});
