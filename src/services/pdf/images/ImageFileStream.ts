import { type PDFDict, PDFStream } from "leafkeep-libraries/pdf";
import type { Size } from "@/utils/size";
import { type Chunk, getChunksSize } from "../writing/chunks";

/** An image XObject whose contents are the unchanged, compressed data of an image file. */
export class ImageFileStream extends PDFStream {
	constructor(
		dict: PDFDict,
		readonly filePath: string,
		readonly chunks: Chunk[],
		/** Of the stored pixels. */
		readonly size: Size,
		/** The Exif orientation, from 1 to 8. PDF readers ignore it. */
		readonly orientation = 1,
	) {
		super(dict);
	}

	override getContentsSize(): number {
		return getChunksSize(this.chunks);
	}
}
