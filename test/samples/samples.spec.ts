import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { getButton, getItem, getNameField, openApp, pressButtons } from "../browser/support/app";
import { expect, test } from "../browser/support/fixtures";
import { captureViewerPage, pickFiles, shareFiles } from "../browser/support/media";

/** An element of expected.json. */
interface Sample {
	file: string;
	kind: "pdf" | "jpeg" | "png" | "heic";
	pages?: number;
	needsPassword?: boolean;
	password: string;
	hasText?: boolean;
	imageCodecs?: string[];
	firstPageSizePt: [number, number];
	/** Degrees by page number. */
	rotatedPages?: Record<string, number>;
	/** Upright pixels. */
	width: number;
	height: number;
}

const MIN_CORRELATION = 0.9;
const directory = process.env.SAMPLE_DIRECTORY ?? "";
const samples: Sample[] = JSON.parse(readFileSync(path.join(directory, "expected.json"), "utf8"));

async function expectAspectRatio(screenshot: Buffer, expectedRatio: number) {
	const { width, height } = await sharp(screenshot).metadata();
	expect(width / height / expectedRatio).toBeCloseTo(1, 1);
}

/** A square upright copy of `image` without its border, where the page's rounded corners are dark. */
function getInnerPixels(image: Buffer, side: number) {
	const margin = 2;
	return sharp(image, { failOn: "none" })
		.autoOrient()
		.flatten({ background: "white" })
		.resize(side, side, { fit: "fill" })
		.extract({ left: margin, top: margin, width: side - 2 * margin, height: side - 2 * margin })
		.toColorspace("srgb")
		.raw()
		.toBuffer();
}

/** Scales the pixels to a mean of 0 and a length of 1. */
async function getNormalizedPixels(image: Buffer) {
	const pixels = await getInnerPixels(image, 16);
	const mean = pixels.reduce((total, value) => total + value, 0) / pixels.length;
	const deviations = [...pixels].map((value) => value - mean);
	const length = Math.hypot(...deviations);
	return deviations.map((deviation) => deviation / length);
}

// A correlation tolerates colour management: Chromium applies a PNG's gamma, and sharp does not.
async function getCorrelation(...images: [Buffer, Buffer]) {
	const [first, second] = await Promise.all(images.map(getNormalizedPixels));
	return first.reduce((total, value, index) => total + value * second[index], 0);
}

async function checkPdf(page: Page, sample: Sample) {
	if (sample.needsPassword) {
		await page.getByLabel("Password", { exact: true }).fill(sample.password);
		await pressButtons(page, "Open");
	}
	await expect(
		page.getByText(`Page 1 of ${sample.pages?.toLocaleString("en")}`, { exact: true }),
	).toBeVisible();
	const screenshot = await captureViewerPage(page);
	const [width, height] = sample.firstPageSizePt;
	const isSideways = (sample.rotatedPages?.[1] ?? 0) % 180 !== 0;
	await expectAspectRatio(screenshot, isSideways ? height / width : width / height);
	if (sample.hasText || sample.imageCodecs?.length) {
		const pixels = await getInnerPixels(screenshot, 150);
		expect(
			pixels.some((value) => value < 245),
			"The page is not blank",
		).toBe(true);
	}
}

async function checkImage(page: Page, sample: Sample, original: Buffer) {
	const screenshot = await captureViewerPage(page);
	await expectAspectRatio(screenshot, sample.width / sample.height);
	// sharp has no HEIC decoder.
	if (sample.kind !== "heic") {
		const correlation = await getCorrelation(screenshot, original);
		// An image of a single shade has no correlation.
		if (!Number.isNaN(correlation)) expect(correlation).toBeGreaterThan(MIN_CORRELATION);
	}
	await pressButtons(page, "Info");
	await expect(page.getByText(`${sample.width} × ${sample.height}`, { exact: true })).toBeVisible();
	await getButton(page, "Close").click({ position: { x: 5, y: 5 } });
}

test("expected.json describes every file", () => {
	const fileNames = readdirSync(directory).filter(
		(name) => !/^(\.|expected\.json$|README)/.test(name),
	);
	expect(samples.map((sample) => sample.file).sort()).toEqual(fileNames.sort());
});

for (const sample of samples) {
	test(`imports, shows and shares ${sample.file}`, async ({ page }) => {
		const filePath = path.join(directory, sample.file);
		const original = readFileSync(filePath);
		await openApp(page);
		await pickFiles(page, filePath);
		const name = await getNameField(page).inputValue();
		expect(sample.file).toContain(name);
		await pressButtons(page, "Save");
		const row = getItem(page, name);
		if (!sample.needsPassword) await expect(row.locator("img")).toBeVisible();
		await row.click();

		if (sample.kind === "pdf") await checkPdf(page, sample);
		else await checkImage(page, sample, original);

		const [shared] = await shareFiles(page);
		expect(path.extname(shared.name)).toBe(sample.kind === "jpeg" ? ".jpg" : `.${sample.kind}`);
		expect(shared.buffer.equals(original), "The shared file equals the original").toBe(true);

		await pressButtons(page, "Back");
		await expect(row).toHaveAccessibleName(
			new RegExp(`, ${(sample.pages ?? 1).toLocaleString("en")} pages?\\b`),
		);
	});
}
