import type { SkImage } from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import { writeJpegDensity } from "./jpegDensity";
import { MILLIMETERS_PER_INCH } from "./paperFormats";
import { getImageSize } from "./SkiaScope";
import type { OutputSettings, PageOutput, RenderedPage, SkiaApi } from "./types";

export const OUTPUT_SETTINGS: Record<PageOutput, OutputSettings> = {
	thumbnail: { dpi: 33, jpegQuality: 80 },
	small: { dpi: 150, jpegQuality: 45 },
	standard: { dpi: 200, jpegQuality: 55 },
	high: { dpi: 300, jpegQuality: 85 },
	source: { dpi: Number.POSITIVE_INFINITY, jpegQuality: 85 },
};

/** Encodes `image` as a JPEG whose density records `paperSize`, which is in millimeters. */
export function encodePage(
	api: SkiaApi,
	image: SkImage,
	jpegQuality: number,
	paperSize: Size,
): RenderedPage {
	const size = getImageSize(image);
	// The native encoder returns null on failure, despite its type.
	const bytes = image.encodeToBytes(api.ImageFormat.JPEG, jpegQuality);
	if (!bytes) throw new Error(`Cannot encode a ${size.width}x${size.height} JPEG`);
	writeJpegDensity(bytes, (size.width / paperSize.width) * MILLIMETERS_PER_INCH);
	return { bytes, ...size };
}
