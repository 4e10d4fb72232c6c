import type { Page } from "@playwright/test";
import type { NamedDocument } from "../../../dev/seed/addNamedDocuments";
import { createPdf } from "../../support/generatedFiles";
import { openApp, pressButtons, submitName } from "./app";
import { importFiles } from "./media";

/** Opens Home on a library of scans. A string is the `path` of a one-page document. */
export function openLibrary(page: Page, ...documents: (string | NamedDocument)[]) {
	const list = documents.map((entry) => (typeof entry === "string" ? { path: entry } : entry));
	return openApp(page, `camera=samples&documents=${encodeURIComponent(JSON.stringify(list))}`);
}

export function confirmDeletion(page: Page) {
	return pressButtons(page.getByRole("dialog", { name: /^Delete .*\?$/ }), "Delete");
}

/** Imports a one-page PDF for each name into the open list, or from Home into Other. */
export async function importPdfs(page: Page, ...names: string[]) {
	const buffer = await createPdf();
	await importFiles(
		page,
		names.map((name) => ({ name: `${name}.pdf`, buffer })),
	);
}

/** Creates a folder in the open category. */
export async function createFolder(page: Page, name: string) {
	await pressButtons(page, "Add", "New folder");
	await submitName(page, name);
}

export function getDocumentRows(page: Page) {
	return page.getByRole("button", { name: /, \d+ pages?, / });
}
