import { createHash } from "node:crypto";
import { PDFDocument, PDFHexString, rgb } from "@cantoo/pdf-lib";
import sharp from "sharp";

/** An A4 PDF. Each page has a blue upper half and the text "Page N". */
export async function createPdf(pageCount = 1) {
	const document = await PDFDocument.create({ updateMetadata: false });
	for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
		const page = document.addPage([595, 842]);
		page.drawRectangle({ x: 0, y: 421, width: 595, height: 421, color: rgb(0, 0, 1) });
		page.drawText(`Page ${pageNumber}`, { x: 60, y: 300, size: 60 });
	}
	return Buffer.from(await document.save());
}

/** A PDF that needs `password` (security handler revision 5). Its streams use the Identity filter. */
export async function createLockedPdf(pageCount: number, password: string) {
	const document = await PDFDocument.load(await createPdf(pageCount));
	const createHexString = (bytes: Buffer) => PDFHexString.of(bytes.toString("hex"));
	const salt = Buffer.alloc(8, 1);
	const passwordHash = createHash("sha256").update(password).update(salt).digest();
	const { context } = document;
	context.trailerInfo.Encrypt = context.register(
		context.obj({
			Filter: "Standard",
			V: 5,
			R: 5,
			Length: 256,
			P: -4,
			CF: {},
			StmF: "Identity",
			StrF: "Identity",
			U: createHexString(Buffer.concat([passwordHash, salt, salt])),
			UE: createHexString(Buffer.alloc(32)),
			O: createHexString(Buffer.alloc(48)),
			OE: createHexString(Buffer.alloc(32)),
			Perms: createHexString(Buffer.alloc(16)),
		}),
	);
	return Buffer.from(await document.save({ useObjectStreams: false }));
}

/** An image whose stored pixels are white with a red top left quarter. */
export function createImage(
	format: "jpeg" | "png" | "webp" | "gif" | "avif" = "jpeg",
	{ width = 300, height = 400, orientation = 1 } = {},
) {
	const svg = `<svg width="${width}" height="${height}"><rect width="50%" height="50%" fill="red"/></svg>`;
	return sharp(Buffer.from(svg))
		.flatten({ background: "white" })
		.withMetadata({ orientation })
		.toFormat(format)
		.toBuffer();
}
