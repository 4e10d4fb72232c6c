import { describe, expect, test } from "vitest";
import { openDocuments } from "@/services/pdf/openDocuments";
import { buildPdf, createEncryptedPdf, createNoise } from "../../support/generatedPdfs";
import { readPageTexts } from "../../support/inspectPdf";
import { addPdf } from "../../support/pdfContext";
import { extractPages, openTestContext } from "./support";

async function openFile(bytes: Uint8Array, { password = "", pageCount = 0 } = {}) {
	const context = await openTestContext();
	const { id } = await addPdf(context, "Payslip", bytes, pageCount);
	context.workspace.passwords.set(id, password);
	const [document] = await context.workspace.runJob((job) => openDocuments(job, [id]));
	const preview = Buffer.from(await context.device.fileSystem.readFile(document.previews[0].path));
	return { ...document, preview };
}

describe.each(["RC4-40", "RC4-128", "AES-128", "AES-256"] as const)(
	"a file with %s",
	(algorithm) => {
		const encrypted = createEncryptedPdf(["Net pay"], "clé", algorithm);

		test.each(["clé", "owner"])("opens with the password %s", async (password) => {
			const { preview, needsPassword } = await openFile(await encrypted, { password });
			expect(needsPassword).toBe(true);
			expect(await readPageTexts(preview)).toEqual(["Net pay"]);
		});

		test.each(["", "wrong"])("is refused with the password '%s'", async (password) => {
			await expect(openFile(await encrypted, { password })).rejects.toMatchObject({
				code: "pdf.errors.passwordRequired",
				values: { name: "Payslip" },
			});
		});

		test("gives back a large picture unchanged", async () => {
			const jpeg = await createNoise(1, 400, 400).jpeg().toBuffer();
			const source = await buildPdf(["Photo"], async (pdf) => {
				pdf.getPage(0).drawImage(await pdf.embedJpg(jpeg));
				pdf.encrypt({ ownerPassword: "owner", algorithm, allowWeakCryptography: true });
			});
			expect((await extractPages(source, [0])).includes(jpeg)).toBe(true);
		});
	},
);

test("a password in PDFDocEncoding opens its file", async () => {
	// The library's writer takes each code point for a byte.
	const encrypted = await createEncryptedPdf(["Net pay"], "c\x9cur\xa0");
	expect((await openFile(encrypted, { password: "cœur€" })).pageCount).toBe(1);
});

describe("an irregular file", () => {
	function formatContents(text: string, length?: string) {
		const operators = `BT /F 9 Tf 9 9 Td (${text}) Tj ET`;
		return `4 0 obj <</Length ${length ?? operators.length}>> stream\n${operators}\r\nendstream endobj`;
	}

	function createFile(...elements: string[]) {
		const lines = [
			"%PDF-1.4",
			"1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj",
			"2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1/MediaBox[0 0 300 200]",
			"/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj",
			"3 0 obj <</Type/Page/Parent 2 0 R/Contents 4 0 R>> endobj",
			...elements,
			"trailer <</Root 1 0 R>>",
		];
		return Buffer.from(lines.join("\n"), "latin1");
	}

	const UPDATE = "xref\n0 1\n0000000000 65535 f \ntrailer <</Size 5>>\nstartxref\n0\n%%EOF";

	test.each([
		["a length that is a reference", [formatContents("upstream", "5 0 R"), "5 0 obj 34 endobj"]],
		["a wrong length", [formatContents("upstream", "3")]],
		["an update", [formatContents("old"), UPDATE, formatContents("upstream")]],
		[
			"an update on the line of %%EOF",
			[formatContents("old"), UPDATE + formatContents("upstream")],
		],
		["junk between objects", ["\x00\xff 12 junk ) >>", formatContents("upstream")]],
		["an unused, unparsable object", ["9 0 obj <</A ] endobj", formatContents("upstream")]],
	])("is read with %s", async (_title, elements) => {
		const part = await extractPages(createFile(...elements), [0]);
		expect(await readPageTexts(part)).toEqual(["upstream"]);
	});

	test("is read without an unfinished update", async () => {
		const sections = [createFile(formatContents("saved")), Buffer.from(formatContents("unsaved"))];
		expect(await readPageTexts(await extractPages(Buffer.concat(sections), [0]))).toEqual([
			"saved",
		]);
	});

	test("is refused when a page needs an unparsable object", async () => {
		await expect(extractPages(createFile("4 0 obj <</A ] endobj"), [0])).rejects.toMatchObject({
			code: "pdf.errors.malformedPage",
		});
	});

	test("is refused when the system's reader found more pages", async () => {
		const opening = openFile(createFile(formatContents("One")), { pageCount: 2 });
		await expect(opening).rejects.toMatchObject({ code: "pdf.errors.unreadable" });
	});

	test("is refused when it is truncated", async () => {
		const truncated = (await buildPdf(["One"])).subarray(0, 300);
		await expect(openFile(truncated)).rejects.toMatchObject({ code: "pdf.errors.unreadable" });
	});
});
