import type { Size } from "@/utils/size";
import { readJpegDensity } from "./jpegDensity";

// All paper sizes here are in millimeters.

export const MILLIMETERS_PER_INCH = 25.4;

export const A4: Size = { width: 210, height: 297 };
const US_LETTER: Size = { width: 215.9, height: 279.4 };
const US_LEGAL: Size = { width: 215.9, height: 355.6 };
/** ISO 7810 ID-1: bank cards, identity cards and driving licences. */
const ID_CARD: Size = { width: 53.98, height: 85.6 };
/** ISO 7810 ID-3. */
const PASSPORT_PAGE: Size = { width: 88, height: 125 };
const US_BUSINESS_CARD: Size = { width: 50.8, height: 88.9 };

const SHEET_FORMATS = [A4, US_LETTER, US_LEGAL];
const CARD_FORMATS = [ID_CARD, PASSPORT_PAGE, US_BUSINESS_CARD];
const RECEIPT_WIDTH = 80;
/** Above the 16:9 of an uncropped photo. */
const MIN_RECEIPT_ELONGATION = 1.9;
/** A crop by hand or by edge detection misses the paper's proportions by a few percent. */
const SIZE_TOLERANCE = 0.05;

function getLongSide({ width, height }: Size): number {
	return Math.max(width, height);
}

/** Returns the long side over the short side. */
function getElongation(size: Size): number {
	return getLongSide(size) / Math.min(size.width, size.height);
}

function isNear(value: number, expected: number): boolean {
	return Math.abs(value / expected - 1) <= SIZE_TOLERANCE;
}

function orientPaper(paper: Size, image: Size): Size {
	return image.width > image.height ? { width: paper.height, height: paper.width } : paper;
}

/** Returns those of `formats` that have about the shape of `image`, in its orientation. */
function listMatchingFormats(formats: Size[], image: Size): Size[] {
	return formats
		.filter((format) => isNear(getElongation(image), getElongation(format)))
		.map((format) => orientPaper(format, image));
}

function scaleToShortSide(image: Size, shortSide: number): Size {
	return orientPaper({ width: shortSide, height: shortSide * getElongation(image) }, image);
}

function fitToA4(image: Size): Size {
	return scaleToShortSide(image, Math.min(A4.width, A4.height / getElongation(image)));
}

/** Returns the size of the card in `image`. An unknown shape gets the short side of an ID card. */
export function estimateCardSize(image: Size): Size {
	const [format] = listMatchingFormats(CARD_FORMATS, image);
	return format ?? scaleToShortSide(image, ID_CARD.width);
}

/** Returns the most likely size of the paper in `image`. An unknown shape is sized to fit A4. */
export function estimatePaperSize(image: Size): Size {
	if (getElongation(image) >= MIN_RECEIPT_ELONGATION) return scaleToShortSide(image, RECEIPT_WIDTH);
	const formats = image.width > image.height ? [ID_CARD, ...SHEET_FORMATS] : SHEET_FORMATS;
	return listMatchingFormats(formats, image)[0] ?? fitToA4(image);
}

/**
 * Returns the paper size that the density of a JPEG records, if it is one that a page of this
 * shape can have. Cameras and editors write arbitrary densities.
 */
export function findRecordedPaperSize(image: Size, jpegBytes: Uint8Array): Size | undefined {
	const dpi = readJpegDensity(jpegBytes);
	if (!dpi) return undefined;
	const recordedLongSide = (getLongSide(image) / dpi) * MILLIMETERS_PER_INCH;
	return [
		...listMatchingFormats([...SHEET_FORMATS, ...CARD_FORMATS], image),
		scaleToShortSide(image, RECEIPT_WIDTH),
		fitToA4(image),
	].find((paper) => isNear(recordedLongSide, getLongSide(paper)));
}
