import { createImage } from "../../support/generatedFiles";
import { openItems } from "../support/app";
import { captureViewerPage } from "../support/media";
import { selectRadio } from "../support/scan";
import { LONG_NAMES, type Tour } from "./Tour";

async function waitUntilIdle({ page }: Tour) {
	await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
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
	await tour.reportState("review");
	await tour.pressButtons("scan.review.crop");
	await tour.reportState("crop");
	await tour.pressButtons("scan.review.rotate", "scan.corners.topLeft");
	await tour.reportState("rotated crop");
	await tour.pressButtons("scan.addPage");
	await tour.reportState("camera");
	await takePhoto(tour);
	await selectRadio(page, tour.t("scan.looks.gray"));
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
	await tour.pressButtons("scan.pages.remove");
	await tour.reportState("page removed");
	await tour.pressButtons("common.undo");
	await tour.pressButtons("common.back");
	await tour.reportState("leave scan");
	await tour.pressButtons("scan.drafts.keep");
	await tour.reportState("unsaved scan");
	await tour.visitDialog("scan.drafts.discard", "discard scan");
	await tour.pressButtons("scan.drafts.resume", "common.save");
	await tour.getButton("common.save").waitFor({ state: "detached" });
	await tour.reportState("saved");

	await openItems(page, LONG_NAMES.document);
	await captureViewerPage(page);
	await tour.reportState("scan viewer");
	await tour.pressButtons("viewer.editPages");
	await tour.getButton("common.save").waitFor();
	await tour.reportState("edit pages");
	await tour.pressButtons("scan.pages.edit");
	await tour.reportState("edit page");
	await tour.pressButtons(
		"scan.review.rotate",
		"common.done",
		"common.back",
		"scan.drafts.keep",
		"viewer.editPages",
	);
	await tour.waitForText("scan.drafts.resumed");
	await tour.reportState("kept edit");
}

export async function visitScanModes(tour: Tour) {
	const { page } = tour;
	await tour.openApp("camera=samples&free=15");
	await tour.pressButtons("library.add.scan");
	await selectRadio(page, tour.t("scan.settings.card.label"));
	await tour.pressButtons("scan.camera.takePhoto");
	await tour.waitForText("scan.card.titles.back");
	await tour.reportState("card back");
	await takePhoto(tour);
	await tour.reportState("card review");

	await tour.pressButtons("scan.addPage");
	await selectRadio(page, tour.t("scan.settings.stack.label"));
	await tour.pressButtons(...Array(4).fill("scan.camera.takePhoto"));
	await tour.reportState("stack");
	const buffer = await createImage("jpeg", { width: 100, height: 140 });
	await tour.pickFiles("scan.camera.fromPhotos", Array(7).fill({ name: "wall.jpg", buffer }));
	await tour.getButton("scan.pages.more").waitFor();
	await waitUntilIdle(tour);
	await tour.reportState("twelve pages");

	await tour.pressButtons("common.done");
	await tour.reportState("save twelve pages");
	await tour.pressButtons("scan.separate.open");
	await page.getByText(tour.t("scan.separate.reading")).first().waitFor({ state: "hidden" });
	await tour.reportState("separate documents");
	await selectRadio(page, tour.t("scan.separate.chosen"));
	await tour.getButton("scan.separate.cutAfter", { number: 2 }).click();
	await tour.reportState("chosen cuts");
	await page.getByRole("button", { expanded: false }).first().click();
	await tour.pressButtons("common.save");
	await tour.waitForText("library.errors.notEnoughStorage");
	await tour.reportState("not enough storage");
}
