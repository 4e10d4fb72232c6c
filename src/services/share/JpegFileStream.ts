import { type JpegEmbedder, type PDFContext, PDFStream } from "pdf-lib/cjs";

/**
 * An image whose JPEG bytes stay in a file. pdf-lib counts them in its lengths and offsets but
 * serializes none of them; the caller inserts the file at `insertionOffset` of the output. pdf-lib's
 * own image stream holds every page in memory and copies it one byte at a time.
 */
export class JpegFileStream extends PDFStream {
	/** Set when the document is serialized. */
	insertionOffset = 0;

	constructor(
		context: PDFContext,
		header: JpegEmbedder,
		readonly filePath: string,
		private readonly sizeBytes: number,
	) {
		super(
			context.obj({
				Type: "XObject",
				Subtype: "Image",
				Filter: "DCTDecode",
				Width: header.width,
				Height: header.height,
				ColorSpace: header.colorSpace,
				BitsPerComponent: header.bitsPerComponent,
			}),
		);
	}

	override getContentsSize(): number {
		return this.sizeBytes;
	}

	override getContents(): Uint8Array {
		return new Uint8Array(0);
	}

	override copyBytesInto(buffer: Uint8Array, offset: number): number {
		const byteCount = super.copyBytesInto(buffer, offset);
		this.insertionOffset = offset + byteCount - "\nendstream".length;
		return byteCount;
	}
}
