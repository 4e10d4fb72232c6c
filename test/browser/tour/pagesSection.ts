import { createImage, createPdf } from "../../support/generatedFiles";
import {
	buildPdf,
	createEncryptedPdf,
	createNoise,
	createSignedPdf,
} from "../../support/generatedPdfs";
import { openItems } from "../support/app";
import { LONG_NAMES, type Tour } from "./Tour";

function getControl(tour: Tour, role: "radio" | "checkbox", key: string, values = {}) {
	return tour.page.getByRole(role, { name: tour.t(key, values), exact: true });
}

async function selectAllDocuments(tour: Tour) {
	await tour.page
		.getByRole("button", { name: tour.t("library.list.moreActions", { name: "" }) })
		.first()
		.click();
	await tour.pressButtons("library.list.select", "library.list.selectAll");
	await tour.getButton("library.list.deselectAll").waitFor();
}

async function enterPassword(tour: Tour) {
	await tour.page.getByLabel(tour.t("viewer.password.label"), { exact: true }).fill("secret");
	await tour.pressButtons("viewer.password.submit");
}

async function visitSplit(tour: Tour) {
	await tour.pressButtons("viewer.menu.title", "viewer.menu.split");
	await getControl(tour, "checkbox", "pdf.split.cutAfter", { number: 1 }).click();
	await tour.reportState("split");
	await getControl(tour, "radio", "pdf.split.pages.label").click();
	await getControl(tour, "checkbox", "scan.pageNumber", { number: 2 }).click();
	await tour.reportState("copy pages");
	await tour.pressButtons("common.back");
}

async function visitEditor(tour: Tour) {
	await tour.pressButtons("viewer.editPages", "pdf.edit.rotate");
	await tour.reportState("edit a PDF");
	await tour.pressButtons("common.move", "pdf.edit.moveTo");
	await tour.reportState("choose a position");
	await tour.pressButtons("common.cancel", "pdf.edit.remove");
	await tour.reportState("page removed");
	await tour.pressButtons("common.back");
	await tour.reportState("discard changes");
	await tour.pressButtons("pdf.edit.discard");
}

async function visitShareAs(tour: Tour) {
	await selectAllDocuments(tour);
	await tour.pressButtons("library.list.shareAs");
	await tour.getButton("sharing.shareAs.enterPassword").waitFor();
	await tour.reportState("share as, locked");
	await tour.pressButtons("sharing.shareAs.enterPassword");
	await tour.reportState("password");
	await enterPassword(tour);
	await getControl(tour, "radio", "sharing.shareAs.limit", { megabytes: 1 }).click();
	await tour.page.getByText(tour.t("sharing.shareAs.cannotFit").slice(0, 30)).waitFor();
	await tour.reportState("share as, too large");
	await tour.pressButtons("sharing.shareAs.pages");
	await getControl(tour, "checkbox", "scan.pageNumber", { number: 2 }).click();
	await tour.reportState("pages to share");
	await tour.pressButtons("common.done", "common.back");
}

async function visitCombine(tour: Tour) {
	await tour.pressButtons("library.list.combine");
	await enterPassword(tour);
	await tour.waitForText("pdf.combine.order");
	await tour.reportState("combine");
	await tour.pressButtons("pdf.combine.title");
	await tour.waitForText("pdf.combine.done", { count: 5 });
	await tour.reportState("combined");
}

export async function visitPageTools(tour: Tour) {
	const attachment = await createNoise(1, 1000, 1400).jpeg({ quality: 100 }).toBuffer();
	await tour.openApp();
	await tour.pickFiles("library.add.import", [{ name: "Lease.pdf", buffer: await createPdf(12) }]);
	await tour.pressButtons("common.save");
	await openItems(tour.page, "Lease");
	await visitSplit(tour);
	await visitEditor(tour);

	await tour.pressButtons("common.back", "common.add");
	await tour.pickFiles("library.add.import", [
		{ name: `${LONG_NAMES.document}.pdf`, buffer: await createSignedPdf(["Agreement"]) },
		{ name: "Payslip.pdf", buffer: await createEncryptedPdf(["Payslip"], "secret") },
		{
			name: "Plans.pdf",
			buffer: await buildPdf(["Plans"], (pdf) => pdf.attach(attachment, "a.jpg")),
		},
		{ name: "Photo.png", buffer: await createImage("png") },
	]);
	await tour.pressButtons("common.save");
	await visitShareAs(tour);
	await visitCombine(tour);
}
