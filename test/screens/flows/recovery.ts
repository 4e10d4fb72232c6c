import { readFileSync, writeFileSync } from "node:fs";
import { DocumentQueries } from "@/services/library/DocumentQueries";
import { findFiles } from "../fakes/phone";
import { importLease, readLibraryFiles } from "../support/actions";
import { killApp, launchApp } from "../support/app";
import { findButton, findText, pressButtons } from "../support/queries";

test("a screen that crashes offers a way back to Home", async () => {
	await importLease();
	// The viewer cannot render a document without `pages`.
	jest.spyOn(DocumentQueries.prototype, "getDocument").mockResolvedValueOnce({ kind: "pdf" });
	await pressButtons(/^Lease, /);
	await findText("This screen stopped working");
	// React logs each error that a boundary catches.
	console.error.mockClear();
	await pressButtons("Back to Home");
	expect(await findButton("Other, 1 document")).toBeOnTheScreen();
});

describe("when the database does not open", () => {
	let leaseBytes: Buffer;
	let repairDatabase: () => void;

	beforeEach(async () => {
		leaseBytes = await importLease();
		killApp();
		const [databasePath] = findFiles(/\/database\//);
		const databaseBytes = readFileSync(databasePath);
		repairDatabase = () => writeFileSync(databasePath, databaseBytes);
		writeFileSync(databasePath, Buffer.alloc(databaseBytes.length, "damaged"));
		launchApp();
		await findText("Your library didn’t open");
	});

	test("Retry opens it once it is readable", async () => {
		repairDatabase();
		await pressButtons("Retry");
		expect(await findButton("Other, 1 document")).toBeOnTheScreen();
	});

	test("the Restore screen opens without deleting a page", async () => {
		await pressButtons("Restore", "Continue");
		await findButton("Choose a backup file");
		expect(readLibraryFiles("pdf")).toEqual([leaseBytes]);
	});

	test("Back from Restore opens the library once it is readable", async () => {
		await pressButtons("Restore", "Continue");
		await findButton("Choose a backup file");
		repairDatabase();
		await pressButtons("Back");
		expect(await findButton("Other, 1 document")).toBeOnTheScreen();
	});

	test("Recover my documents puts the file in the folder Recovered", async () => {
		await pressButtons("Recover my documents", "Other, 1 document", "Recovered, 1 document");
		expect(await findButton(/^Recovered \d{4}-/)).toBeOnTheScreen();
		expect(readLibraryFiles("pdf")).toEqual([leaseBytes]);
	});
});
