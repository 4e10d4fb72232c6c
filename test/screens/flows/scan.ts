import { fireEvent, screen } from "@testing-library/react-native";
import { FolderRepository } from "@/services/library/FolderRepository";
import { capture, DocumentScanner, writeScannedPage } from "../fakes/capture";
import { findFiles, IS_IOS, setAppState } from "../fakes/phone";
import { killApp, launchApp, relaunchApp } from "../support/app";
import { enterText, findButton, findText, pressButtons, waitUntil } from "../support/queries";

const CAPTURED_FILE_PATTERN = /DOCUMENT_SCAN_|mlkit_docscan_ui_client|\/Camera\//;

async function selectMode(name) {
	fireEvent.press(await waitUntil(`the mode ${name}`, () => screen.queryByRole("radio", { name })));
}

/** Cancels the scanner that opens by itself, and opens it again in the mode `name`. */
async function scanInMode(name, pageCount) {
	DocumentScanner.scanDocument.mockResolvedValueOnce({ status: "cancel" });
	capture.scannedPageCount = pageCount;
	await pressButtons("Add", "Scan");
	await selectMode(name);
	await pressButtons("Open scanner");
}

async function saveScan() {
	await pressButtons("Done");
	await enterText("Name", "Lease");
	await pressButtons("Save");
	await findButton("Sort");
}

describe("the system scanner", () => {
	test("scans a document of two pages", async () => {
		capture.scannedPageCount = 2;
		await pressButtons("Add", "Scan");
		// ML Kit is limited to one page at a time; VisionKit returns all of them.
		if (!IS_IOS) await pressButtons("Add page", "Keep");
		await saveScan();
		expect(await findButton(/^Lease, .*2 pages/)).toBeOnTheScreen();
	});

	test("returns a whole stack at once in the Stack mode", async () => {
		await scanInMode("Stack", 5);
		await findText("5 pages");
		await saveScan();
		expect(await findButton(/^Lease, .*5 pages/)).toBeOnTheScreen();
	});

	test("returns both sides of one page in the Card mode", async () => {
		await scanInMode("Card", 2);
		await findText("Front");
		await pressButtons("Keep");
		expect(await findText("1 page")).toBeOnTheScreen();
	});

	test("leaves a draft whose save waits for the folders", async () => {
		await scanInMode("Stack", 2);
		await findText("2 pages");
		killApp();
		const listFolders = jest
			.spyOn(FolderRepository.prototype, "listFolders")
			.mockReturnValue(new Promise(() => {}));
		launchApp();
		await pressButtons(/^Resume/);
		await findText("Save document");
		listFolders.mockRestore();
		for (const name of ["Save", "Save as separate documents"])
			expect(screen.getByRole("button", { name })).toBeDisabled();
	});

	test("opens without a request for the permission that is granted", async () => {
		await pressButtons("Add", "Scan", "Keep");
		expect(capture.permissionRequestCount).toBe(0);
	});

	test("leaves no file of its own behind", async () => {
		await pressButtons("Add", "Scan", "Keep");
		await saveScan();
		expect(findFiles(CAPTURED_FILE_PATTERN)).toHaveLength(0);
	});

	test("offers the built-in camera after it is cancelled", async () => {
		capture.scannedPageCount = 0;
		await pressButtons("Add", "Scan", "Use built-in camera");
		expect(await findButton("Take photo")).toBeOnTheScreen();
	});

	test("offers the built-in camera when it never returns", async () => {
		DocumentScanner.scanDocument.mockReturnValueOnce(new Promise(() => {}));
		await pressButtons("Add", "Scan", "Use built-in camera");
		expect(await findButton("Take photo")).toBeOnTheScreen();
	});

	test("stays closed when Settings selects the built-in camera", async () => {
		await pressButtons("Settings", /^Scanner/, "Built-in camera", "Back", "Add", "Scan");
		await findButton("Take photo");
		expect(DocumentScanner.scanDocument).not.toHaveBeenCalled();
	});

	test("is replaced by the built-in camera when it fails", async () => {
		capture.isScannerAvailable = false;
		await pressButtons("Add", "Scan");
		expect(await findButton("Take photo")).toBeOnTheScreen();
	});

	test("does not lose a page that it returns to a killed process", async () => {
		killApp();
		await writeScannedPage();
		launchApp();
		expect(await findText("Unsaved scan")).toBeOnTheScreen();
	});
});

describe("the built-in camera", () => {
	beforeEach(async () => {
		capture.isScannerAvailable = false;
		await pressButtons("Add", "Scan", "Take photo", "Crop");
		await findButton("Top left corner");
	});

	test("scans a document of two pages", async () => {
		await pressButtons("Add page", "Take photo", "Keep");
		await saveScan();
		expect(await findButton(/^Lease, .*2 pages/)).toBeOnTheScreen();
	});

	test("keeps its photo when the process is killed", async () => {
		relaunchApp();
		await pressButtons(/^Resume/, "Save");
		expect(await findButton(/^Scan.*, .*1 page/)).toBeOnTheScreen();
	});
});

describe("without the camera permission", () => {
	beforeEach(async () => {
		capture.isPermissionGranted = false;
		await pressButtons("Add", "Scan");
		await findText("Camera access is off");
	});

	test("the system scanner stays closed", () => {
		expect(DocumentScanner.scanDocument).not.toHaveBeenCalled();
	});

	test("scanning starts once it is granted in the system settings", async () => {
		setAppState("background");
		capture.isPermissionGranted = true;
		setAppState("active");
		expect(await findButton("Keep")).toBeOnTheScreen();
	});
});
