import type { Size } from "@/utils/size";
import { readJpegDensity } from "./jpegDensity";

/** What a page's content says about its size. A photo has no scale of its own. */
export interface PaperClues {
	/** The height of typical print over the page's short side, or 0 without print. */
	printHeight: number;
	isTinted: boolean;
	hasPassportPortrait: boolean;
}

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
/** Print is 2 to 3 mm high on any paper, so it is larger in proportion on a small one. */
const MAX_SHEET_PRINT_HEIGHT = 0.018;
const MIN_RECEIPT_PRINT_HEIGHT = 0.028;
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

export function hasCardShape(image: Size): boolean {
	return image.width > image.height && listMatchingFormats([ID_CARD], image).length > 0;
}

/** Returns the formats that suit the page's content, the likeliest first. */
function listPlausibleFormats(image: Size, clues?: PaperClues): Size[] {
	const isLandscape = image.width > image.height;
	if (!clues) return isLandscape ? [ID_CARD, ...SHEET_FORMATS] : SHEET_FORMATS;
	const { printHeight, isTinted, hasPassportPortrait } = clues;
	const hasSheetPrint = printHeight > 0 && printHeight < MAX_SHEET_PRINT_HEIGHT;
	if (hasSheetPrint && !isTinted) return SHEET_FORMATS;
	if (isLandscape) {
		return hasPassportPortrait ? CARD_FORMATS : [A4, US_LETTER, ID_CARD, US_BUSINESS_CARD];
	}
	if (isTinted) return [A4, US_LETTER, ID_CARD];
	return printHeight > MIN_RECEIPT_PRINT_HEIGHT ? [A4, US_LETTER] : SHEET_FORMATS;
}

/** Returns the most likely size of the paper in `image`. An unknown shape is sized to fit A4. */
export function estimatePaperSize(image: Size, clues?: PaperClues): Size {
	const [format] = listMatchingFormats(listPlausibleFormats(image, clues), image);
	if (format) return format;
	const hasReceiptPrint =
		image.height > image.width &&
		clues !== undefined &&
		clues.printHeight > MIN_RECEIPT_PRINT_HEIGHT;
	const isReceipt = hasReceiptPrint || getElongation(image) >= MIN_RECEIPT_ELONGATION;
	return isReceipt ? scaleToShortSide(image, RECEIPT_WIDTH) : fitToA4(image);
}

function listPossibleSizes(image: Size): Size[] {
	return [
		...listMatchingFormats([...SHEET_FORMATS, ...CARD_FORMATS], image),
		scaleToShortSide(image, RECEIPT_WIDTH),
		fitToA4(image),
	];
}

/**
 * Returns the paper size that the density of a JPEG records, if it is one that a page of this
 * shape can have. Cameras and editors write arbitrary densities.
 */
export function findRecordedPaperSize(image: Size, jpegBytes: Uint8Array): Size | undefined {
	const dpi = readJpegDensity(jpegBytes);
	if (!dpi) return undefined;
	const recordedLongSide = (getLongSide(image) / dpi) * MILLIMETERS_PER_INCH;
	return listPossibleSizes(image).find((paper) => isNear(recordedLongSide, getLongSide(paper)));
}

/** Returns the size, among those that a page can have, that is nearest to the true one of `image`. */
export function getNearestPaperSize(image: Size, millimetersPerPixel: number): Size {
	const longSide = getLongSide(image) * millimetersPerPixel;
	const getError = (paper: Size): number =>
		isNear(longSide, getLongSide(paper)) ? 0 : Math.abs(Math.log(getLongSide(paper) / longSide));
	return listPossibleSizes(image).reduce((nearest, paper) =>
		getError(paper) < getError(nearest) ? paper : nearest,
	);
}
