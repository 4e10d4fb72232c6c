import { mkdir } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { openItems, pressButtons } from "../support/app";
import { backUpNow, connectDrive } from "../support/backup";
import { createFolder } from "../support/library";
import { setCode } from "../support/lock";
import { captureViewerPage } from "../support/media";
import { openScanner, saveScan, scanDocument, scanPages } from "../support/scan";
import { runInBrowser, setSafeAreaInsets } from "./runInBrowser";
import { takePhoto } from "./scanSection";
import { LOCALES, Tour } from "./Tour";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../../docs/images");
const IMAGE_WIDTH = 520;
const CONTEXT_OPTIONS = {
	viewport: { width: 390, height: 844 },
	deviceScaleFactor: 2,
	locale: LOCALES.en,
};
// The page counts make each document start on the sample paper that suits its name.
const DOCUMENTS = [
	{ name: "Letter about the lease", pageCount: 1 },
	{ name: "Deposit statement", pageCount: 2 },
	{ name: "Cleaning invoice", pageCount: 1 },
	{ name: "Viewing notes", pageCount: 3 },
	{ name: "Lease renewal", pageCount: 1 },
	{ name: "Locksmith invoice", pageCount: 1 },
];

async function saveScreenshot(page: Page, imageName: string) {
	await page.getByRole("status").waitFor({ state: "detached" });
	await sharp(await page.screenshot())
		.resize(IMAGE_WIDTH)
		.webp({ quality: 88, smartSubsample: true })
		.toFile(path.join(OUTPUT_DIRECTORY, `${imageName}.webp`));
}

async function visitReadmeScreens(tour: Tour) {
	const { page } = tour;
	await tour.openApp("seed=120&camera=samples");
	await openItems(page, "Financial");
	await createFolder(page, "Alder Row");
	await openItems(page, "Alder Row");
	await openScanner(page);
	await takePhoto(tour);
	await tour.reportState("review");
	await pressButtons(page, "Add page");
	await scanPages(page, 2);
	await saveScan(page, { name: "Lease" });
	for (const document of DOCUMENTS) await scanDocument(page, document);
	await tour.reportState("list");

	await openItems(page, "Lease");
	await captureViewerPage(page);
	await tour.reportState("viewer");
	await pressButtons(page, "Back", "Back", "Back");
	await tour.reportState("home");
	await pressButtons(page, "Search documents");
	await page.getByRole("textbox").fill("lea");
	await tour.reportState("search");

	await pressButtons(page, "Back");
	await setCode(page);
	await connectDrive(page);
	await backUpNow(page);
	await tour.reportState("settings");
}

void runInBrowser(CONTEXT_OPTIONS, async (page, backend) => {
	await mkdir(OUTPUT_DIRECTORY, { recursive: true });
	await setSafeAreaInsets(page, { top: 12, bottom: 8 });
	const onState = (imageName: string) => saveScreenshot(page, imageName);
	await visitReadmeScreens(new Tour({ page, backend, language: "en", onState }));
});
