import sharp from "sharp";
import { getButton, openApp, pressButtons } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openScanner } from "./support/scan";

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
	await pressButtons(page, "Take photo");
});

test("a dragged corner follows the pointer under a magnifier", async ({ page }) => {
	const magnifier = page.getByTestId("magnifier");
	await dragCorner(page, "Top left", { x: 60, y: 160 });
	await expect(magnifier).toHaveCSS("opacity", "1");
	await page.mouse.up();
	await expect(magnifier).toHaveCSS("opacity", "0");

	await pressButtons(page, "Preview", "Crop");
	const { x, y } = await getCornerPosition(page, "Top left");
	expect(Math.hypot(x - 60, y - 160)).toBeLessThan(3);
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

test("one tap applies a look to the earlier pages", async ({ page }) => {
	const preview = page.getByRole("img", { name: "Preview of the page" });
	await page.getByRole("radio", { name: "Original" }).click();
	await pressButtons(page, "Whole photo", "Keep");
	await expect(async () => expect(await hasColoredPixels(preview)).toBe(true)).toPass();

	await pressButtons(page, "Add page", "Take photo");
	await page.getByRole("radio", { name: "Gray" }).click();
	await pressButtons(page, "Apply to all pages", "Keep", "Page 1");
	await expect(async () => expect(await hasColoredPixels(preview)).toBe(false)).toPass();
});
