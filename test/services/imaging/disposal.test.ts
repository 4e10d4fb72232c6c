import { expect, test } from "vitest";
import { analyzePhoto } from "@/services/scan/imaging/analyzePhoto";
import { renderPage } from "@/services/scan/imaging/renderPage";
import { trackSkiaObjects } from "../../support/trackSkiaObjects";
import { createPlainImage, skia, UNEDITED } from "./pagePixels";

const photo = await createPlainImage(120, 160, "#f0e080").jpeg().toBuffer();

test.each(["color", "gray", "blackWhite", "original"] as const)(
	"renderPage disposes of every object of the %s look",
	async (look) => {
		const { api, liveObjects, createdTypes } = trackSkiaObjects(skia);
		await renderPage(api, photo, { ...UNEDITED, look }, "standard");
		expect(createdTypes).toContain("Shader");
		expect(liveObjects.size).toBe(0);
	},
);

test.each(["makeImageSnapshot", "MakeBlend", "encodeToBytes"])(
	"renderPage disposes of every object when %s fails",
	async (method) => {
		const { api, liveObjects } = trackSkiaObjects(skia, method);
		const rendering = renderPage(api, photo, { ...UNEDITED, look: "color" }, "standard");
		await expect(rendering).rejects.toThrow(`${method} failed`);
		expect(liveObjects.size).toBe(0);
	},
);

test("analyzePhoto disposes of every object", async () => {
	const { api, liveObjects, createdTypes } = trackSkiaObjects(skia);
	await analyzePhoto(api, photo);
	expect(createdTypes).toContain("Image");
	expect(liveObjects.size).toBe(0);
});
