import { pathToFileURL } from "node:url";
import { screen } from "@testing-library/react-native";
import { CategoryRepository } from "@/services/library/CategoryRepository";
import { createImage, createPdf } from "../../support/generatedFiles";
import { findFiles, IS_IOS } from "../fakes/phone";
import { openUrl, openWithApp, shareToApp } from "../fakes/receiving";
import { importLease, readLibraryFiles } from "../support/actions";
import { killApp, launchApp, relaunchApp } from "../support/app";
import { findButton, findText, pressButtons } from "../support/queries";

async function saveFiles() {
	await pressButtons("Save");
	await findButton("Sort");
}

describe("receiving", () => {
	test("saves the files of a share unchanged", async () => {
		const [pdf, png] = [await createPdf(2), await createImage("png")];
		await findButton("Add");
		shareToApp([
			{ name: "Lease 2027.pdf", bytes: pdf },
			{ name: "Plan.png", bytes: png },
		]);
		await saveFiles();
		expect([...readLibraryFiles("pdf"), ...readLibraryFiles("png")]).toEqual([pdf, png]);
	});

	test.each([
		["a share", (file) => shareToApp([file])],
		["Open with", openWithApp],
	])("keeps the name of a file when %s starts the app", async (_name, sendFile) => {
		killApp();
		sendFile({ name: "Lease 2027.pdf", bytes: await createPdf(2) });
		launchApp();
		await saveFiles();
		expect(await findButton(/^Lease 2027, 2 pages/)).toBeOnTheScreen();
	});

	test("Save waits for the categories when a file starts the app", async () => {
		killApp();
		jest
			.spyOn(CategoryRepository.prototype, "listCategories")
			.mockReturnValueOnce(new Promise(() => {}));
		openWithApp({ name: "Lease.pdf", bytes: await createPdf() });
		launchApp();
		await findText("Save document");
		expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
	});

	test("offers an unsaved file once after a kill", async () => {
		await findButton("Add");
		openWithApp({ name: "Lease.pdf", bytes: await createPdf() });
		await findButton("Save");
		relaunchApp();
		await pressButtons("Resume");
		await saveFiles();
		expect(readLibraryFiles("pdf")).toHaveLength(1);
		expect(findFiles(/inbox\//i)).toEqual([]);
	});

	if (IS_IOS) {
		test("saves the file of a share that also has a link, and names the link", async () => {
			const pdf = await createPdf();
			await findButton("Add");
			shareToApp([{ name: "Lease.pdf", bytes: pdf }], ["https://example.com/lease"]);
			expect(await findText(/^This is a link, not a file/)).toBeOnTheScreen();
			await saveFiles();
			expect(readLibraryFiles("pdf")).toEqual([pdf]);
		});
		return;
	}

	test("saves the readable file of a share, and names the unreadable one", async () => {
		const pdf = await createPdf();
		await findButton("Add");
		shareToApp([
			{ name: "Payslip.pdf", bytes: pdf, isUnreadable: true },
			{ name: "Lease.pdf", bytes: pdf },
		]);
		expect(await findText(/^This file couldn’t be read/)).toBeOnTheScreen();
		expect(await findText("Payslip.pdf")).toBeOnTheScreen();
		await saveFiles();
		expect(readLibraryFiles("pdf")).toEqual([pdf]);
	});

	test.each([
		["a file URI", () => pathToFileURL(findFiles(/libraries.*\.pdf$/)[0]).href],
		["the app's provider", () => "content://0@app.leafkeep.FileSystemFileProvider/files/a.pdf"],
	])("refuses a path into its own storage through %s", async (_name, getUri) => {
		await importLease();
		openUrl(getUri());
		expect(await findText(/^The other app didn’t send a file/)).toBeOnTheScreen();
	});
});
