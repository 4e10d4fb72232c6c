import { describe, expect, test } from "vitest";
import { fileTextSchema } from "@/services/text/fileTextSchema";
import { getLocation } from "../../support/library";
import { resetApp } from "../lock/launchApp";
import {
	findNames,
	launchTextApp,
	readDatabaseFiles,
	saveAndRead,
	saveDocument,
	searchText,
	waitForText,
	writeSource,
} from "./textContext";

// The index stores a term without the prefix that it shares with the previous one.
const SECRET_PATTERN = /ylophonist/i;

async function launchWithSecret() {
	const app = await launchTextApp();
	await saveAndRead(app, "Business/Kept", ["an ordinary page"]);
	const id = await saveAndRead(app, "Business/Secret", ["cover page", "Xylophonist page"]);
	expect(readDatabaseFiles(app)).toMatch(SECRET_PATTERN);
	return { app, id };
}

function hasSecret(app) {
	return SECRET_PATTERN.test(readDatabaseFiles(app));
}

async function keepPages({ library }, id, pageIndexes) {
	const { pages } = await library.queries.getDocument(id);
	const keptPages = pageIndexes.map((index) => ({ pageId: pages[index].id }));
	await library.writer.replacePages(id, { pages: keptPages, thumbnailSourcePath: null });
}

describe("text follows its page", () => {
	test("through a move", async () => {
		const { app, id } = await launchWithSecret();
		const scope = await getLocation(app, "Medical/Letters");
		await app.library.documents.moveDocuments([id], scope);
		expect(await findNames(app, "page", { scope })).toEqual(["Secret"]);
	});

	test("through a change of the page order", async () => {
		const { app, id } = await launchWithSecret();
		await keepPages(app, id, [1, 0]);
		expect((await searchText(app, "xylophonist")).textMatches).toMatchObject([{ pageIndex: 0 }]);
	});

	test("through an undone delete, while another delete becomes final", async () => {
		const { app, id } = await launchWithSecret();
		const otherId = await saveAndRead(app, "Business/Other", ["another page"]);
		const otherDeletion = await app.library.documents.deleteDocuments([otherId]);
		const deletion = await app.library.documents.deleteDocuments([id]);
		otherDeletion.finalize();
		await waitForText(app);
		app.device.setForeground(false);
		await deletion.undo();
		expect(await findNames(app, "xylophonist")).toEqual(["Secret"]);
	});

	test("through an export and an import, without being read again", async () => {
		const { texts } = (await launchWithSecret()).app.library;
		const exported = JSON.stringify(await texts.exportTexts(await texts.listHashes()));
		const newApp = await launchTextApp();
		newApp.device.setForeground(false);
		await saveDocument(newApp, "Business/Restored", ["Xylophonist page"]);
		await newApp.library.texts.importTexts(fileTextSchema.array().parse(JSON.parse(exported)));
		expect(await findNames(newApp, "page")).toEqual(["Restored"]);
		expect(await newApp.library.texts.listHashes()).toHaveLength(1);
	});
});

describe("no byte of the text remains", () => {
	test("after a delete", async () => {
		const { app, id } = await launchWithSecret();
		(await app.library.documents.deleteDocuments([id])).finalize();
		await waitForText(app);
		expect(hasSecret(app)).toBe(false);
		expect(await findNames(app, "page")).toEqual(["Kept"]);
	});

	test("after a delete of many pages", async () => {
		const { app, id } = await launchWithSecret();
		const pages = Array.from({ length: 30 }, (_, index) => `Xylophonist page ${index}`);
		const longId = await saveAndRead(app, "Business/Long", pages);
		(await app.library.documents.deleteDocuments([id, longId])).finalize();
		await waitForText(app);
		expect(hasSecret(app)).toBe(false);
		expect(await findNames(app, "page")).toEqual(["Kept"]);
	});

	test("after a kill between the delete of many pages and the merge of the index", async () => {
		const { app } = await launchWithSecret();
		await app.library.database.runQuery((connection) =>
			connection.executeScript(`
				INSERT INTO textIndex (textIndex, rank) VALUES ('secure-delete', 0);
				DELETE FROM textPages;`),
		);
		await waitForText(await launchTextApp(app.device));
		expect(hasSecret(app)).toBe(false);
	});

	test("after a delete and a kill during its undo offer", async () => {
		const { app, id } = await launchWithSecret();
		await app.library.documents.deleteDocuments([id]);
		const relaunched = await launchTextApp(app.device);
		await relaunched.launcher.cleanUpAfterLaunch();
		await waitForText(relaunched);
		expect(hasSecret(app)).toBe(false);
	});

	test("after its page is removed", async () => {
		const { app, id } = await launchWithSecret();
		await keepPages(app, id, [0]);
		await waitForText(app);
		expect(hasSecret(app)).toBe(false);
	});

	test("after reading is switched off", async () => {
		const { app } = await launchWithSecret();
		await app.text.setEnabled(false);
		expect(hasSecret(app)).toBe(false);
	});

	test("after a reset", async () => {
		const { app } = await launchWithSecret();
		await resetApp(app);
		expect(hasSecret(app)).toBe(false);
	});

	test("after a suggestion for a file that is not saved", async () => {
		const app = await launchTextApp();
		const suggestion = await app.text.suggestDetails(await writeSource(app, "Xylophonist Ltd"));
		expect(suggestion.name).toBe("Xylophonist");
		expect(hasSecret(app)).toBe(false);
	});
});

describe("while reading is off", () => {
	test("nothing is read, suggested or imported", async () => {
		const { app, id } = await launchWithSecret();
		const { texts } = app.library;
		const exported = await texts.exportTexts(await texts.listHashes());
		await app.text.setEnabled(false);
		await texts.importTexts(exported);
		await app.text.readDocument(id);
		await saveAndRead(app, "Business/New", ["new page"]);
		expect(await app.text.suggestDetails(await writeSource(app, "Acme Ltd"))).toBeNull();
		expect(await texts.listHashes()).toEqual([]);
	});

	test("switching it on reads the library again", async () => {
		const { app } = await launchWithSecret();
		await Promise.all([app.text.setEnabled(false), app.text.setEnabled(true)]);
		await waitForText(app);
		expect(await findNames(app, "xylophonist")).toEqual(["Secret"]);
	});
});

test.each(["", "AAAA", "not base64!!"])("the boxes %j do not fit one word", (boxes) => {
	const fileText = { sha256: "a".repeat(64), pages: [{ text: "word", boxes }] };
	expect(fileTextSchema.safeParse(fileText).success).toBe(false);
});
