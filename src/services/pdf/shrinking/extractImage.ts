import {
	decodePDFRawStream,
	PDFArray,
	type PDFDict,
	type PDFObject,
	PDFRawStream,
	PDFStream,
} from "leafkeep-libraries/pdf";
import { clearExif } from "../images/jpeg";
import { ALPHA_COLORANT_PREFIX, PNG_COLOR_TYPES } from "../images/png";
import {
	getEntry,
	getName,
	getNumberEntry,
	isPdfString,
	listDicts,
	listItems,
	listNumbers,
	setEntries,
} from "../objects";
import type { PdfTask } from "../PdfTask";
import { MAX_DECODED_BYTES, readDecodedBytes } from "../reading/decodeStream";
import type { Chunk } from "../writing/chunks";
import { createPngChunks, storeScanlines } from "./pngFile";

/** Drawings and plain pages compress better than this without loss, and no better as a JPEG. */
const MIN_BYTES_PER_PIXEL = 0.03;
const LOSSLESS_FILTER_PATTERN = /^\/(Flate|LZW|ASCII85|ASCIIHex|RunLength)Decode$/;
const COMPONENT_COUNTS: Record<string, number | undefined> = {
	"/DeviceGray": 1,
	"/CalGray": 1,
	"/DeviceRGB": 3,
	"/CalRGB": 3,
	"/DeviceCMYK": 4,
};

/** How to make an image file of an image XObject. */
export interface ImageExtraction {
	extension: "jpg" | "png";
	createChunks(task: PdfTask): Promise<Chunk[]>;
}

interface ColorFormat {
	componentCount?: number;
	pngColorType?: number;
	palette?: PDFObject;
}

function readColorFormat(dict: PDFDict): ColorFormat {
	const [family, parameter, , palette] = listItems(dict, "ColorSpace");
	if (family === getName("Indexed")) {
		const base = readColorFormat(dict.context.obj({ ColorSpace: parameter }));
		if (base.pngColorType !== PNG_COLOR_TYPES.rgb) return {};
		return { componentCount: 1, pngColorType: PNG_COLOR_TYPES.palette, palette };
	}
	if (parameter instanceof PDFArray && parameter.get(0) === getName(`${ALPHA_COLORANT_PREFIX}0`)) {
		const { grayAlpha, rgbAlpha } = PNG_COLOR_TYPES;
		const componentCount = parameter.size();
		return { componentCount, pngColorType: componentCount === 2 ? grayAlpha : rgbAlpha };
	}
	const componentCount =
		parameter instanceof PDFStream
			? getNumberEntry(parameter.dict, "N")
			: COMPONENT_COUNTS[String(family)];
	if (componentCount === 1) return { componentCount, pngColorType: PNG_COLOR_TYPES.gray };
	return { componentCount, pngColorType: componentCount === 3 ? PNG_COLOR_TYPES.rgb : undefined };
}

function readPalette(palette: PDFObject | undefined): Uint8Array | undefined {
	if (palette instanceof PDFRawStream) return decodePDFRawStream(palette).decode();
	return isPdfString(palette) ? palette.asBytes() : undefined;
}

/** Decodes the filters that wrap the JPEG data, such as ASCII85. */
async function unwrapJpeg({ dict, contents }: PDFRawStream, task: PdfTask): Promise<Uint8Array> {
	const wrappers = listItems(dict, "Filter").slice(0, -1);
	if (wrappers.length === 0) return contents;
	const wrapped = PDFRawStream.of(dict.clone(), contents);
	setEntries(wrapped.dict, { Filter: dict.context.obj(wrappers) });
	return readDecodedBytes(wrapped, task);
}

function findPngExtraction(stream: PDFRawStream, format: ColorFormat): ImageExtraction | undefined {
	const { dict, contents } = stream;
	const { componentCount = 1, pngColorType: colorType } = format;
	const [width = 0, height = 0, bitDepth = 1] = ["Width", "Height", "BitsPerComponent"].map((key) =>
		getNumberEntry(dict, key),
	);
	const rowBytes = Math.ceil((width * componentCount * bitDepth) / 8);
	const filters = listItems(dict, "Filter").map(String);
	const [parameters] = listDicts(dict, "DecodeParms");
	const predictor = getNumberEntry(parameters, "Predictor") ?? 1;
	const hasPngScanlines =
		predictor >= 10 &&
		getNumberEntry(parameters, "Columns") === width &&
		(getNumberEntry(parameters, "Colors") ?? 1) === componentCount &&
		(getNumberEntry(parameters, "BitsPerComponent") ?? 8) === bitDepth;
	const isConvertible =
		filters.every((filter) => LOSSLESS_FILTER_PATTERN.test(filter)) &&
		(predictor === 1 || hasPngScanlines) &&
		rowBytes * height <= MAX_DECODED_BYTES;
	const isWorthConverting = bitDepth > 1 && contents.length > width * height * MIN_BYTES_PER_PIXEL;
	if (colorType === undefined || !isConvertible || !isWorthConverting) return undefined;

	return {
		extension: "png",
		async createChunks(task) {
			const data =
				hasPngScanlines && filters.join() === "/FlateDecode"
					? [contents]
					: await storeScanlines(stream, { rowBytes, height, hasPngScanlines }, task);
			const palette = readPalette(format.palette);
			return createPngChunks({ width, height, bitDepth, colorType, palette, data }, task);
		},
	};
}

/** Returns undefined for an image that phones cannot decode, or that depends on exact samples. */
export function findExtraction(stream: PDFRawStream): ImageExtraction | undefined {
	const { dict } = stream;
	const format = readColorFormat(dict);
	const softMask = getEntry(dict, "SMask");
	const isPremultiplied = softMask instanceof PDFStream && getEntry(softMask.dict, "Matte");
	const hasColorKey = getEntry(dict, "Mask") instanceof PDFArray;
	if (!format.componentCount || isPremultiplied || hasColorKey) return undefined;

	const isInverted = (listNumbers(dict, "Decode")[0] ?? 0) !== 0;
	if (!listItems(dict, "Filter").includes(getName("DCTDecode"))) {
		return isInverted ? undefined : findPngExtraction(stream, format);
	}
	// Image decoders take a CMYK JPEG for inverted, and no other.
	if (format.palette || isInverted !== (format.componentCount === 4)) return undefined;
	return {
		extension: "jpg",
		createChunks: async (task) => [clearExif(await unwrapJpeg(stream, task))],
	};
}
