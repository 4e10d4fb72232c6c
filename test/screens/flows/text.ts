import { PDFDocument } from "@cantoo/pdf-lib";
import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { createImage } from "../../support/generatedFiles";
import { findFiles } from "../fakes/phone";
import { picker } from "../fakes/pickers";
import { ExpoMlkitOcr, textState } from "../fakes/text";
import { importFiles, importLease } from "../support/actions";
import { enterText, findButton, findText, pressButtons, waitUntil } from "../support/queries";

async function copyText(documentName: RegExp) {
	await pressButtons(documentName, "More actions", "Copy text");
	await findText("Text copied");
	return textState.clipboard;
}

describe("page text", () => {
	test("suggests a name for an imported photo", async () => {
		textState.printedLines = ["Acme Water Ltd", "Date 14 March 2024"];
		picker.files = [{ name: "IMG_1.jpg", bytes: await createImage("jpeg", { orientation: 6 }) }];
		await pressButtons("Add", "Import", "Use suggestion: Acme Water 2024-03-14", "Save");
		expect(await findButton(/^Acme Water 2024-03-14, /)).toBeOnTheScreen();
	});

	test("highlights a found word for which the recognizer has no box", async () => {
		Object.assign(textState, { printedLines: ["the lease ends"], unlocatedWords: ["lease"] });
		await importFiles([{ name: "Photo.jpg", bytes: await createImage() }]);
		await pressButtons(/^Search/);
		await enterText("Search documents", "lease");
		await pressButtons(/^Photo, .*the lease ends/);
		const highlight = await waitUntil("the highlight", () =>
			screen.queryByTestId("highlight", { includeHiddenElements: true }),
		);
		expect(Number.parseFloat(StyleSheet.flatten(highlight.props.style).left)).toBeCloseTo(12, 1);
	});

	test("of a PDF comes from pdf.js, on the phone's runtime", async () => {
		const sentence = "Le dépôt de garantie est rendu dans les deux mois";
		const document = await PDFDocument.create();
		document.addPage().drawText(sentence, { x: 20, y: 700, size: 12 });
		await importFiles([{ name: "Bail.pdf", bytes: Buffer.from(await document.save()) }]);
		expect(await copyText(/^Bail, /)).toBe(sentence);
		expect(ExpoMlkitOcr.recognizeText).not.toHaveBeenCalled();
	});

	test("of a PDF's picture pages is recognized, and leaves no image behind", async () => {
		textState.printedLines = ["Signed in Lyon"];
		await importLease();
		expect(await copyText(/^Lease, /)).toBe("Signed in Lyon\n\nSigned in Lyon");
		expect(findFiles(/\/text\/.*\.jpg$/)).toEqual([]);
	});
});
