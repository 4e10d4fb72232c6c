import { readdirSync } from "node:fs";
import sharp from "sharp";
import { createImage } from "../../support/generatedFiles";
import { DIRECTORIES, findFiles, IS_IOS } from "../fakes/phone";
import { ExponentImagePicker, picker } from "../fakes/pickers";
import { importFiles, importLease, readLibraryFiles } from "../support/actions";
import { killApp, launchApp } from "../support/app";
import { findText, pressButtons, waitUntil } from "../support/queries";

describe("import", () => {
	test("stores a PDF unchanged", async () => {
		const bytes = await importLease();
		expect(readLibraryFiles("pdf")).toEqual([bytes]);
	});

	test("stores a thumbnail of a PDF", async () => {
		await importLease();
		expect(readLibraryFiles("jpg")).toHaveLength(1);
	});

	test("stores a photo unchanged", async () => {
		const bytes = await createImage("png");
		await importFiles([{ name: "Receipt.png", bytes }], "Import photos");
		expect(readLibraryFiles("png")).toEqual([bytes]);
	});

	test("draws the thumbnail of a transparent PNG on white", async () => {
		const create = { width: 8, height: 8, channels: 4, background: "transparent" };
		await importFiles([{ name: "Signature.png", bytes: await sharp({ create }).png().toBuffer() }]);
		const pixels = await sharp(readLibraryFiles("jpg")[0]).raw().toBuffer();
		expect(Math.min(...pixels)).toBe(255);
	});

	if (IS_IOS) {
		test("deletes the picker's copy", async () => {
			await importLease();
			expect(findFiles(/-Inbox\//)).toHaveLength(0);
		});
	} else {
		test("keeps the provider's original", async () => {
			await importLease();
			expect(readdirSync(DIRECTORIES.provider)).toHaveLength(1);
		});
	}

	test("deletes at launch the copy that a picker returned to a killed process", async () => {
		killApp();
		picker.files = [{ name: "Receipt.jpg", bytes: await createImage() }];
		await ExponentImagePicker.launchImageLibraryAsync({});
		launchApp();
		await waitUntil("the deletion", () => findFiles(/\/ImagePicker\//).length === 0);
		expect(findFiles(/\.jpg$/)).toHaveLength(0);
	});

	test("rejects a damaged PDF", async () => {
		picker.files = [{ name: "Lease.pdf", bytes: Buffer.from("%PDF-1.7\n%%EOF\n") }];
		await pressButtons("Add", "Import");
		expect(await findText("This file is damaged and can’t be opened.")).toBeOnTheScreen();
	});
});
