import { createImage, createLockedPdf, createPdf } from "../../support/generatedFiles";
import { deleteStoredFile, listStoredFiles, openItems } from "../support/app";
import { captureViewerPage } from "../support/media";
import { LONG_NAMES, type Tour } from "./Tour";

async function visitImport(tour: Tour) {
	const unsupportedFile = { name: "Budget.xlsx", buffer: Buffer.from("cells") };
	const pdf = { name: `${LONG_NAMES.unbrokenDocument}.pdf`, buffer: await createPdf(12) };
	await tour.pickFiles("library.add.import", [unsupportedFile]);
	await tour.waitForText("importing.errors.unsupported");
	await tour.reportState("rejected file");
	await tour.pressButtons("common.close");

	await tour.pickFiles("library.add.import", [pdf]);
	await tour.getButton("common.save").waitFor();
	await tour.reportState("save one file");
	await tour.pressButtons("common.back");
	await tour.reportState("leave import");
	await tour.pressButtons("importing.leave.confirm");

	await tour.pickFiles("library.add.import", [
		pdf,
		{ name: "Payslip.pdf", buffer: await createLockedPdf(1, "secret") },
		{ name: "Photo.png", buffer: await createImage("png") },
		unsupportedFile,
	]);
	await tour.getButton("common.save").waitFor();
	await tour.reportState("save several files");
	await tour.getButton("importing.destinationOf", { fileName: pdf.name }).click();
	await tour.reportState("destination of one file");
	await tour.pressButtons("common.done", "common.save");
}

async function visitViewer(tour: Tour) {
	const { page } = tour;
	await openItems(page, LONG_NAMES.unbrokenDocument);
	await captureViewerPage(page);
	await tour.reportState("PDF viewer");
	await tour.visitSheet("viewer.info.title", "info");
	await tour.visitSheet("common.move", "move document");
	await tour.visitDialog("common.delete", "delete document");
	await tour.pressButtons("common.back");

	await openItems(page, "Payslip");
	await page.getByLabel(tour.t("viewer.password.label"), { exact: true }).fill("wrong");
	await tour.pressButtons("viewer.password.submit");
	await tour.waitForText("viewer.password.wrong");
	await tour.reportState("wrong PDF password");
	await tour.pressButtons("common.back");

	const filePaths = await listStoredFiles(page);
	await deleteStoredFile(
		page,
		filePaths.find((filePath) => filePath.endsWith(".png")),
	);
	await openItems(page, "Photo");
	await tour.waitForText("viewer.damagedPage");
	await tour.reportState("damaged page");
	await tour.pressButtons("common.share");
	await tour.waitForText("sharing.errors.damaged", { name: "Photo" });
	await tour.reportState("error toast");
}

export async function visitImportAndViewer(tour: Tour) {
	await tour.openApp();
	await visitImport(tour);
	await visitViewer(tour);
}
