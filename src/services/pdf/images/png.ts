import { type PDFContext, PDFHexString, type PDFObject } from "leafkeep-libraries/pdf";
import { decodeLatin1 } from "../objects";
import { ImageFileStream } from "./ImageFileStream";

export const PNG_COLOR_TYPES = { gray: 0, rgb: 2, palette: 3, grayAlpha: 4, rgbAlpha: 6 };
export const ALPHA_COLORANT_PREFIX = "PngChannel";
const COMPONENT_COUNTS: Record<number, number> = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };

/** Returns the payloads of each chunk type. */
function readChunks(bytes: Uint8Array, view: DataView): Partial<Record<string, Uint8Array[]>> {
	const chunks: Partial<Record<string, Uint8Array[]>> = { IDAT: [], PLTE: [], tRNS: [], IEND: [] };
	for (let offset = 8; offset + 12 <= bytes.length && !chunks.IEND?.length;) {
		const end = offset + 8 + view.getUint32(offset);
		const type = decodeLatin1(bytes.subarray(offset + 4, offset + 8));
		chunks[type]?.push(bytes.subarray(offset + 8, end));
		offset = end + 4;
	}
	return chunks;
}

/**
 * A PDF image has no alpha channel, and separating one means decoding and encoding the picture. This
 * colour space takes alpha as one more component and blends the others with white.
 */
function createAlphaColorSpace(context: PDFContext, colorCount: number): PDFObject {
	const createRanges = (count: number): number[] => Array(count).fill([0, 1]).flat();
	// Replaces the colour c below alpha with (c - 1) * alpha + 1, at the bottom of the stack.
	const blendColor = `exch 1 sub 1 index mul 1 add ${colorCount + 1} 1 roll `;
	const blend = context.stream(`{ ${blendColor.repeat(colorCount)}pop }`, {
		FunctionType: 4,
		Domain: createRanges(colorCount + 1),
		Range: createRanges(colorCount),
	});
	const names = Array.from({ length: colorCount + 1 }, (_, index) => ALPHA_COLORANT_PREFIX + index);
	return context.obj(["DeviceN", names, colorCount === 1 ? "DeviceGray" : "DeviceRGB", blend]);
}

function createColorSpace(
	context: PDFContext,
	colorType: number,
	palette: Uint8Array,
	alphas?: Uint8Array,
): PDFObject {
	if (colorType === PNG_COLOR_TYPES.gray) return context.obj("DeviceGray");
	if (colorType === PNG_COLOR_TYPES.rgb) return context.obj("DeviceRGB");
	if (colorType !== PNG_COLOR_TYPES.palette) {
		return createAlphaColorSpace(context, COMPONENT_COUNTS[colorType] - 1);
	}
	const colorsOnWhite = palette.map(
		(value, index) => 255 + ((value - 255) * (alphas?.[Math.floor(index / 3)] ?? 255)) / 255,
	);
	const maxIndex = palette.length / 3 - 1;
	return context.obj(["Indexed", "DeviceRGB", maxIndex, PDFHexString.fromBytes(colorsOnWhite)]);
}

/** Returns the minimum and maximum of each component of the one transparent colour. */
function createColorKeyMask(transparency: Uint8Array): number[] {
	return Array.from(transparency, (_, index) => {
		const offset = index - (index % 2);
		return (transparency[offset] << 8) | transparency[offset + 1];
	});
}

/** Returns null for an interlaced or nonstandard PNG, whose data a PDF cannot contain. */
export function embedPng(
	context: PDFContext,
	path: string,
	bytes: Uint8Array,
): ImageFileStream | null {
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	const [bitDepth, colorType, , , interlaceMethod] = bytes.subarray(24, 29);
	if (decodeLatin1(bytes.subarray(12, 16)) !== "IHDR" || interlaceMethod !== 0) return null;

	const size = { width: view.getUint32(16), height: view.getUint32(20) };
	const {
		IDAT: data = [],
		PLTE: [palette] = [],
		tRNS: [transparency] = [],
	} = readChunks(bytes, view);
	const hasColorKey = transparency !== undefined && colorType !== PNG_COLOR_TYPES.palette;
	const dict = context.obj({
		Type: "XObject",
		Subtype: "Image",
		Filter: "FlateDecode",
		DecodeParms: {
			Predictor: 15,
			Colors: COMPONENT_COUNTS[colorType],
			BitsPerComponent: bitDepth,
			Columns: size.width,
		},
		Width: size.width,
		Height: size.height,
		ColorSpace: createColorSpace(context, colorType, palette, transparency),
		BitsPerComponent: bitDepth,
		Mask: hasColorKey ? createColorKeyMask(transparency) : undefined,
	});
	return new ImageFileStream(dict, path, data, size);
}
