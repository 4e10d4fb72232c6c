import { drawObject, type PDFDocument, PDFHexString, PDFName, PDFString } from "@cantoo/pdf-lib";
import { describe, expect, test } from "vitest";
import { createImage } from "../../support/generatedFiles";
import { buildPdf } from "../../support/generatedPdfs";
import { measureDifference, readPages, renderPage } from "../../support/inspectPdf";
import { readPdf } from "../../support/readPdf";
import { combineWithCover, extractPages } from "./support";

function setCatalogEntry(pdf: PDFDocument, key: string, value: object) {
	pdf.catalog.set(PDFName.of(key), pdf.context.register(pdf.context.obj(value)));
}

/** The first page links to a site and, by name, to the second, which also has a bookmark. */
const linkedPdf = await buildPdf(["Contents", "Chapter"], (pdf) => {
	const { context } = pdf;
	const name = PDFString.of("chapter");
	setCatalogEntry(pdf, "Names", { Dests: { Names: [name, [pdf.getPage(1).ref, "Fit"]] } });
	for (const target of [
		{ A: { S: "URI", URI: PDFString.of("https://example.com/") } },
		{ Dest: name },
	]) {
		const link = context.obj({ Subtype: "Link", Rect: [0, 0, 99, 99], ...target });
		pdf.getPage(0).node.addAnnot(context.register(link));
	}
	const item = context.register(context.obj({ Title: PDFString.of("R\xe9sum\xe9"), Dest: name }));
	setCatalogEntry(pdf, "Outlines", { First: item, Last: item });
});

function createForm(values: string[]) {
	return buildPdf(
		values.map(() => "Form"),
		(pdf) => {
			for (const [index, value] of values.entries()) {
				const field = pdf.getForm().createTextField(`person.answer${index}`);
				field.setText(value);
				field.addToPage(pdf.getPage(index), { x: 50, y: 300, width: 500, height: 200 });
			}
		},
	);
}

describe("a combined PDF", () => {
	test("keeps web links", async () => {
		const [, { annotations }] = await readPages(await combineWithCover(linkedPdf));
		expect(annotations[0].url).toBe("https://example.com/");
	});

	test("leads the same named link of two files to each file's own page", async () => {
		const combined = await combineWithCover(linkedPdf, linkedPdf);
		const links = (await readPages(combined)).flatMap(({ annotations }) => annotations[1] ?? []);
		const targetIndexes = await readPdf(combined, (document) =>
			Promise.all(links.map(({ dest }) => document.getPageIndex(dest[0]))),
		);
		expect(targetIndexes).toEqual([2, 4]);
	});

	test("keeps bookmarks", async () => {
		const bookmark = await readPdf(await combineWithCover(linkedPdf), async (document) => {
			const [{ title, dest }] = await document.getOutline();
			return { title, pageIndex: await document.getPageIndex(dest[0]) };
		});
		expect(bookmark).toEqual({ title: "Résumé", pageIndex: 2 });
	});

	test("shows a filled form as before", async () => {
		const form = await createForm(["Amélie"]);
		const combinedPage = await renderPage(await combineWithCover(form), 2);
		expect(await measureDifference(combinedPage, await renderPage(form))).toBe(0);
	});

	test("keeps apart the values of two copies of one form", async () => {
		const combined = await combineWithCover(await createForm(["Ann"]), await createForm(["Bob"]));
		const fields = await readPdf(combined, (document) => document.getFieldObjects());
		expect(fields["person.answer0"].at(-1).value).toBe("Ann");
		expect(fields["Form2.person.answer0"].at(-1).value).toBe("Bob");
	});

	test("keeps a hidden layer hidden", async () => {
		const layered = await buildPdf(["Plan"], (pdf) => {
			const layer = pdf.context.register(
				pdf.context.obj({ Type: "OCG", Name: PDFString.of("Draft") }),
			);
			setCatalogEntry(pdf, "OCProperties", { OCGs: [layer], D: { BaseState: "OFF" } });
		});
		const layers = await readPdf(await combineWithCover(layered), async (document) => [
			...(await document.getOptionalContentConfig()),
		]);
		expect(layers.map(([, { name, visible }]) => [name, visible])).toEqual([["Draft", false]]);
	});
});

describe("a PDF of some pages does not contain", () => {
	test("a page that it links to", async () => {
		const part = await extractPages(linkedPdf, [0]);
		expect(part.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
		expect((await readPages(part))[0].annotations).toHaveLength(1);
	});

	test("the form values of other pages", async () => {
		const part = await extractPages(await createForm(["Public", "Secret"]), [0]);
		expect(part.includes(PDFHexString.fromText("Public").toString())).toBe(true);
		expect(part.includes(PDFHexString.fromText("Secret").toString())).toBe(false);
	});

	test.each([
		["share its resources", true],
		["have a copy of its resources", false],
	])("the pictures of other pages that %s", async (_title, isShared) => {
		const jpegs = await Promise.all([200, 300].map((width) => createImage("jpeg", { width })));
		const source = await buildPdf(["One", "Two"], async (pdf) => {
			const [first, second] = await Promise.all(jpegs.map((jpeg) => pdf.embedJpg(jpeg)));
			const resources = pdf.context.obj({ XObject: { I0: first.ref, I1: second.ref } });
			const resourcesRef = pdf.context.register(resources);
			for (const [index, page] of pdf.getPages().entries()) {
				page.pushOperators(drawObject(`I${index}`));
				page.node.set(PDFName.Resources, isShared ? resourcesRef : resources);
			}
		});
		const part = await extractPages(source, [1]);
		expect(jpegs.map((jpeg) => part.includes(jpeg))).toEqual([false, true]);
	});

	test("the attachments of the whole file", async () => {
		const source = await buildPdf(["One", "Two"], (pdf) => pdf.attach(Buffer.from("1"), "pay.csv"));
		const part = await extractPages(source, [0]);
		expect(await readPdf(part, (document) => document.getAttachments())).toBeNull();
	});
});
