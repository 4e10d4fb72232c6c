import sharp from "sharp";
import { getButton, openApp, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openScanner, selectRadio } from "./support/scan";

async function getCornerPosition(page, cornerName) {
	const { x, y, width, height } = await getButton(page, `${cornerName} corner`).boundingBox();
	return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

/** Drags the corner to `target` and keeps the mouse button down. */
async function dragCorner(page, cornerName, target) {
	await getButton(page, `${cornerName} corner`).hover();
	await page.mouse.down();
	await page.mouse.move(target.x, target.y, { steps: 5 });
}

async function hasColoredPixels(locator) {
	const pixels = await sharp(await locator.screenshot())
		.removeAlpha()
		.raw()
		.toBuffer();
	return pixels.some((red, index) => index % 3 === 0 && Math.abs(red - pixels[index + 2]) > 60);
}

test.beforeEach(async ({ page }) => {
	await openApp(page, "camera=samples");
	await openScanner(page);
	await pressButtons(page, "Take photo", "Crop");
});

test("a dragged corner follows the pointer under a magnifier", async ({ page }) => {
	const magnifier = page.getByTestId("magnifier");
	await dragCorner(page, "Top left", { x: 60, y: 180 });
	await expect(magnifier).toHaveCSS("opacity", "1");
	await page.mouse.up();
	await expect(magnifier).toHaveCSS("opacity", "0");

	await pressButtons(page, "Preview", "Crop");
	const { x, y } = await getCornerPosition(page, "Top left");
	expect(Math.hypot(x - 60, y - 180)).toBeLessThan(3);
});

test("a corner cannot be dragged across the outline", async ({ page }) => {
	const oppositeCorner = await getCornerPosition(page, "Bottom right");
	await dragCorner(page, "Top left", { x: oppositeCorner.x + 30, y: oppositeCorner.y + 30 });
	await page.mouse.up();
	await pressButtons(page, "Preview", "Crop");

	expect((await getCornerPosition(page, "Top left")).y).toBeLessThan(oppositeCorner.y - 50);
});

test("a corner can be moved without a drag", async ({ page }) => {
	const { x } = await getCornerPosition(page, "Top left");
	await pressButtons(page, "Top left corner", "Move left");

	await expect.poll(async () => (await getCornerPosition(page, "Top left")).x).toBeLessThan(x);
});

test("Whole photo drops the detected outline and Find page restores it", async ({ page }) => {
	const detectedPosition = await getCornerPosition(page, "Top left");
	await pressButtons(page, "Whole photo");
	await expect.poll(() => getCornerPosition(page, "Top left")).toMatchObject({ x: 24 });

	await pressButtons(page, "Find page");
	await expect.poll(() => getCornerPosition(page, "Top left")).toEqual(detectedPosition);
});

test("the crop editor turns with the page", async ({ page }) => {
	async function getOutlineAspectRatio() {
		const topLeft = await getCornerPosition(page, "Top left");
		const bottomRight = await getCornerPosition(page, "Bottom right");
		return (bottomRight.x - topLeft.x) / (bottomRight.y - topLeft.y);
	}
	expect(await getOutlineAspectRatio()).toBeLessThan(1);

	await pressButtons(page, "Rotate");
	await expect.poll(getOutlineAspectRatio).toBeGreaterThan(1);
});

test("neither the arrows nor the magnifier cover the photo on a small phone", async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await pressButtons(page, "Top left corner");
	const photo = await page.getByTestId("cropEditor").locator("img").boundingBox();
	const magnifier = await page.getByTestId("magnifier").boundingBox();
	const arrow = await getButton(page, "Move left").boundingBox();

	expect(magnifier.y + magnifier.height).toBeLessThanOrEqual(photo.y);
	expect(arrow.y).toBeGreaterThanOrEqual(photo.y + photo.height);
});

test("the review of a shot shows the page in the look that is saved", async ({ page }) => {
	await selectRadio(page, "B&W");
	await pressButtons(page, "Retake", "Take photo");

	const preview = page.getByRole("img", { name: "Preview of the page" });
	await expect(async () => expect(await hasColoredPixels(preview)).toBe(false)).toPass();
});

test("one tap applies a look to the earlier pages", async ({ page }) => {
	const preview = page.getByRole("img", { name: "Preview of the page" });
	await selectRadio(page, "Original");
	await pressButtons(page, "Whole photo");
	await expect(async () => expect(await hasColoredPixels(preview)).toBe(true)).toPass();

	await pressButtons(page, "Add page", "Take photo");
	await selectRadio(page, "Gray");
	await pressButtons(page, "Apply to all pages", "Keep", "Page 1", "Edit page");
	await expect(async () => expect(await hasColoredPixels(preview)).toBe(false)).toPass();
});
