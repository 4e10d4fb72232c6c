import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { CAPTURE_DIRECTORIES } from "../../support/devices/scan";
import { createImage } from "../../support/generatedFiles";
import { photographPage } from "../../support/photographPage";
import {
	addCameraPhoto,
	addScannerPages,
	assertFilesMatchDrafts,
	createPageImage,
	createRenderedDraft,
	getPages,
	launchScan,
	listDraftPageCounts,
	readSavedWidths,
	relaunchAndCleanUp,
	waitForBackgroundWork,
	writeScannerFiles,
} from "./scanContext";

const tiltedPage = await photographPage({ content: "", tilt: { x: 25, y: 10 } });

describe("the built-in camera", () => {
	test("an A4 sheet photographed at an angle is saved with A4 proportions", async () => {
		const context = await launchScan();
		const draftId = context.scan.startDraft(null);
		await addCameraPhoto(context, draftId, tiltedPage.bytes);
		await context.scan.saver.saveDraft(draftId, context.details);

		const [page] = (await context.library.queries.getDocument(draftId)).pages;
		expect(page.height / page.width).toBeCloseTo(Math.SQRT2, 1);
	});

	test("the camera's file is deleted once the draft holds the photo", async () => {
		const context = await launchScan();
		await addCameraPhoto(context, context.scan.startDraft(null), await createPageImage(30));
		await waitForBackgroundWork(context);

		expect(await context.device.fileSystem.listDirectory(CAPTURE_DIRECTORIES.camera)).toEqual([]);
	});

	test("a failed shot is reported", async () => {
		const { scan } = await launchScan();
		const takePhoto = () => Promise.reject(new Error("Camera is closed"));

		await expect(
			scan.capture.addCameraPhoto(scan.startDraft(null), { takePhoto }),
		).rejects.toMatchObject({
			code: "scan.errors.photoFailed",
		});
	});
});

describe("picked photos", () => {
	test("a photo with an EXIF orientation and a location is saved upright without metadata", async () => {
		const { scan, device, library, details } = await launchScan();
		const photo = await sharp({
			create: { width: 60, height: 40, channels: 3, background: "white" },
		})
			.withMetadata({ orientation: 6 })
			.withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
			.jpeg()
			.toBuffer();
		await device.addPickedFile("photo.jpg", photo);
		const draftId = scan.startDraft(null);
		await scan.capture.addPickedPhotos(draftId);
		await scan.saver.saveDraft(draftId, details);

		const [page] = (await library.queries.getDocument(draftId)).pages;
		const { width, height, exif } = await sharp(
			await device.fileSystem.readFile(page.filePath),
		).metadata();
		expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined });
	});

	test("a file that is not an image is named and the other photos are added", async () => {
		const context = await launchScan();
		await context.device.addPickedFile("first.png", await createImage("png"));
		await context.device.addPickedFile("broken.jpg", Buffer.from("not an image"));
		await context.device.addPickedFile("last.jpg", await createImage());
		const { pageIds, errors, missingNames } = await context.scan.capture.addPickedPhotos(
			context.scan.startDraft(null),
		);

		expect(pageIds).toHaveLength(2);
		expect(errors).toMatchObject([{ code: "scan.errors.unreadablePhoto" }]);
		expect(missingNames).toEqual(["broken.jpg"]);
		await assertFilesMatchDrafts(context);
	});

	test("a long screenshot keeps its width", async () => {
		const context = await launchScan();
		const draftId = context.scan.startDraft(null);
		await context.scan.renderQueue.stopRendering();
		await context.device.addPickedFile(
			"chat.jpg",
			await createImage("jpeg", { width: 600, height: 6000 }),
		);
		await context.scan.capture.addPickedPhotos(draftId);

		const photo = await context.device.fileSystem.readFile(getPages(context, draftId)[0].photoPath);
		expect((await sharp(photo).metadata()).width).toBe(600);
	});
});

describe("the system scanner", () => {
	test("its pages skip corner detection", async () => {
		const context = await launchScan();
		const draftId = context.scan.startDraft(null);
		await context.device.writeCapturedFile("scanner", tiltedPage.bytes);
		await context.scan.capture.addScannerPages(draftId);
		await waitForBackgroundWork(context);

		expect(getPages(context, draftId)[0].analysis).toMatchObject({
			width: 900,
			height: 1200,
			corners: null,
		});
	});

	test("a failure is reported", async () => {
		const { scan, device } = await launchScan();
		device.systemScanner.scanPages = () => Promise.reject(new Error("document scan error"));

		await expect(scan.capture.addScannerPages(scan.startDraft(null))).rejects.toMatchObject({
			code: "scan.errors.scannerFailed",
		});
	});

	test("a cancellation adds nothing", async () => {
		const { scan } = await launchScan();
		const result = await scan.capture.addScannerPages(scan.startDraft(null));

		expect(result).toEqual({ pageIds: [], overflowCount: 0, errors: [] });
	});

	test("a call that never settles does not block the save", async () => {
		const context = await launchScan();
		const { draftId } = await createRenderedDraft(context, [30]);
		context.device.systemScanner.scanPages = () => new Promise(() => undefined);
		void context.scan.capture.addScannerPages(draftId);
		await context.scan.saver.saveDraft(draftId, context.details);

		expect(await readSavedWidths(context, draftId)).toEqual([30]);
	});

	test("a result that arrives during the save starts a new draft", async () => {
		const context = await launchScan();
		const { draftId } = await createRenderedDraft(context, [30]);
		await writeScannerFiles(context, [31]);
		await Promise.all([
			context.scan.saver.saveDraft(draftId, context.details),
			context.scan.capture.addScannerPages(draftId),
		]);

		expect(await readSavedWidths(context, draftId)).toEqual([30]);
		expect(listDraftPageCounts(context)).toEqual([1]);
		expect(context.scan.drafts.getDraft(draftId)).toBeUndefined();
	});

	test("pages past the 100th start further drafts for the same location", async () => {
		const context = await launchScan();
		const { location } = context.details;
		const draftId = context.scan.startDraft(location);
		await context.scan.renderQueue.stopRendering();
		const { overflowCount } = await addScannerPages(context, draftId, Array(203).fill(30));

		expect(overflowCount).toBe(103);
		expect(listDraftPageCounts(context)).toEqual([100, 100, 3]);
		expect(context.scan.drafts.listDrafts()).toMatchObject(Array(3).fill({ location }));
	});

	test("pages that it wrote before a crash are recovered at the next launch", async () => {
		const context = await launchScan();
		await writeScannerFiles(context, [30, 31]);
		const relaunched = await relaunchAndCleanUp(context.core);

		expect(listDraftPageCounts(relaunched)).toEqual([2]);
		expect(await relaunched.device.systemScanner.listOutputFiles()).toEqual([]);
	});
});
