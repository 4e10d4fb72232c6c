import { expect, test } from "vitest";
import { analyzePhoto } from "@/services/scan/imaging/analyzePhoto";
import { renderPage } from "@/services/scan/imaging/renderPage";
import { createPlainImage, skia, UNEDITED } from "./pagePixels";

const photo = await createPlainImage(120, 160, "#f0e080").jpeg().toBuffer();

/** Wraps the API to record each object that a call returns, until it is disposed of. */
function trackSkiaObjects(failingMethod?: string) {
	const liveObjects = new Set();
	const createdTypes = new Set();
	const wrapObject = (object) =>
		new Proxy(object, {
			get(target, key) {
				if (typeof target[key] !== "function") {
					return target === skia.Skia ? wrapObject(target[key]) : target[key];
				}
				return (...parameters) => {
					if (key === failingMethod) throw new Error(`${failingMethod} failed`);
					if (key === "dispose") liveObjects.delete(target);
					const result = target[key](...parameters);
					// A canvas belongs to its surface.
					if (!result?.dispose || key === "getCanvas" || result === target) return result;
					liveObjects.add(result);
					createdTypes.add(result.__typename__);
					return wrapObject(result);
				};
			},
		});
	return { api: { ...skia, Skia: wrapObject(skia.Skia) }, liveObjects, createdTypes };
}

test.each(["color", "gray", "blackWhite", "original"] as const)(
	"renderPage disposes of every object of the %s look",
	async (look) => {
		const { api, liveObjects, createdTypes } = trackSkiaObjects();
		await renderPage(api, photo, { ...UNEDITED, look }, "standard");
		expect(createdTypes).toContain("Shader");
		expect(liveObjects.size).toBe(0);
	},
);

test.each(["makeImageSnapshot", "MakeBlend", "encodeToBytes"])(
	"renderPage disposes of every object when %s fails",
	async (method) => {
		const { api, liveObjects } = trackSkiaObjects(method);
		const rendering = renderPage(api, photo, { ...UNEDITED, look: "color" }, "standard");
		await expect(rendering).rejects.toThrow(`${method} failed`);
		expect(liveObjects.size).toBe(0);
	},
);

test("analyzePhoto disposes of every object", async () => {
	const { api, liveObjects, createdTypes } = trackSkiaObjects();
	await analyzePhoto(api, photo);
	expect(createdTypes).toContain("Image");
	expect(liveObjects.size).toBe(0);
});
