import { readFileSync } from "node:fs";
import { fireEvent } from "@testing-library/react-native";
import { createPdf } from "../../support/generatedFiles";
import { findFiles } from "../fakes/phone";
import { picker, type TestFile } from "../fakes/pickers";
import { readSharedFiles } from "../fakes/sharing";
import { findButton, pressButtons, waitUntil } from "./queries";

/** From Home, imports `files` into Other and ends on that list. */
export async function importFiles(files: TestFile[], menuItem = "Import") {
	picker.files = [...files];
	await pressButtons("Add", menuItem, "Save");
	await findButton("Sort");
}

/** Imports the two-page PDF "Lease" and returns its bytes. */
export async function importLease() {
	const bytes = await createPdf(2);
	await importFiles([{ name: "Lease.pdf", bytes }]);
	return bytes;
}

export async function selectDocument(name: RegExp) {
	fireEvent(await findButton(name), "longPress");
}

export async function waitForSharedFiles() {
	await waitUntil("the share sheet", () => readSharedFiles().length);
	return readSharedFiles();
}

/** Returns the contents of the library's pages and thumbnails that have `extension`. */
export function readLibraryFiles(extension: string) {
	const pattern = new RegExp(`/leafkeep/libraries/.*\\.${extension}$`);
	return findFiles(pattern).map((filePath) => readFileSync(filePath));
}
