import { createHash } from "node:crypto";
import { type EncryptionAlgorithm, PDFDocument, PDFHexString, PDFName } from "@cantoo/pdf-lib";
import sharp from "sharp";

/** An A4 PDF with one page for each of `texts`, which `customize` can then change. */
export async function buildPdf(
	texts: string[],
	customize: (pdf: PDFDocument) => unknown = () => undefined,
	{ useObjectStreams = true } = {},
) {
	const pdf = await PDFDocument.create({ updateMetadata: false });
	for (const text of texts) pdf.addPage([595, 842]).drawText(text, { x: 60, y: 760 });
	await customize(pdf);
	return Buffer.from(await pdf.save({ useObjectStreams }));
}

/** Its owner password is "owner". */
export function createEncryptedPdf(
	texts: string[],
	userPassword: string,
	algorithm: EncryptionAlgorithm = "AES-128",
) {
	const options = { userPassword, ownerPassword: "owner", algorithm, allowWeakCryptography: true };
	return buildPdf(texts, (pdf) => pdf.encrypt(options));
}

/** Has the structure of a signed file. The signature itself is not valid. */
export function createSignedPdf(texts: string[]) {
	return buildPdf(texts, (pdf) => {
		const { context } = pdf;
		const signature = { Type: "Sig", ByteRange: [0, 1, 2, 3], Contents: PDFHexString.of("00") };
		const field = context.register(
			context.obj({
				FT: "Sig",
				T: PDFHexString.fromText("Signature"),
				V: context.register(context.obj(signature)),
				Subtype: "Widget",
				Rect: [0, 0, 0, 0],
			}),
		);
		pdf.getPage(0).node.addAnnot(field);
		pdf.catalog.set(PDFName.of("AcroForm"), context.obj({ Fields: [field], SigFlags: 3 }));
	});
}

/** Seeded, smooth noise, which compresses about as badly as a photo. */
export function createNoise(seed: number, width: number, height: number) {
	const raw = { width: Math.ceil(width / 8), height: Math.ceil(height / 8), channels: 3 } as const;
	const noise = createHash("shake256", { outputLength: raw.width * raw.height * raw.channels })
		.update(String(seed))
		.digest();
	return sharp(noise, { raw }).resize(width, height, { fit: "fill" });
}
