import { openItems } from "../support/app";
import { captureViewerPage } from "../support/media";
import { LONG_NAMES, type Tour } from "./Tour";

async function waitUntilIdle({ page }: Tour) {
	await page.getByRole("progressbar").first().waitFor({ state: "hidden", timeout: 90_000 });
}

export async function takePhoto(tour: Tour) {
	await tour.pressButtons("scan.camera.takePhoto");
	await tour.getButton("scan.review.keep").waitFor();
	await waitUntilIdle(tour);
}

export async function visitScanner(tour: Tour) {
	const { page } = tour;
	await tour.openApp("camera=denied");
	await tour.pressButtons("library.add.scan");
	await tour.waitForText("scan.notices.deniedTitle");
	await tour.reportState("camera denied");

	await tour.openApp("camera=samples");
	await tour.pressButtons("library.add.scan");
	await takePhoto(tour);
	await tour.reportState("crop");
	await tour.pressButtons("scan.addPage");
	await tour.reportState("camera");
	await takePhoto(tour);
	await page.getByRole("radio", { name: tour.t("scan.looks.gray") }).click();
	await waitUntilIdle(tour);
	await tour.reportState("preview");
	await tour.pressButtons("scan.review.keep");
	await tour.reportState("scanned pages");

	await tour.pressButtons("common.done");
	await tour.reportState("save scan");
	await tour.getField("library.fields.name").fill(LONG_NAMES.document);
	await tour.visitSheet("library.fields.folder", "folder picker");
	await tour.getButton("scan.pageNumber", { number: 1 }).click();
	await tour.reportState("page menu");
	await tour.visitDialog("scan.pages.remove", "remove page");
	await tour.pressButtons("common.back");
	await tour.reportState("leave scan");
	await tour.pressButtons("scan.drafts.keep");
	await tour.reportState("unsaved scan");
	await tour.visitDialog("scan.drafts.discard", "discard scan");
	await tour.pressButtons("scan.drafts.resume", "common.save");
	await tour.getButton("common.save").waitFor({ state: "detached", timeout: 90_000 });
	await tour.reportState("saved");

	await openItems(page, LONG_NAMES.document);
	await captureViewerPage(page);
	await tour.reportState("scan viewer");
	await tour.pressButtons("viewer.editPages");
	await tour.getButton("common.save").waitFor();
	await tour.reportState("edit pages");
	await tour.pressButtons("scan.pages.edit");
	await tour.reportState("edit page");
}
