import { type Line, reverseLine } from "../lineGeometry";
import type { RgbaImage } from "../planes";
import { getSum } from "../statistics";
import { findPrintLines, type PrintLine } from "./printLines";
import { rateWindow, readStripWindows } from "./printModel";

/** A small, flat copy of a part of the photo, in which lines of print are looked for. */
export interface PrintSample {
	pixels: RgbaImage;
	/** Returns the middle of each line as a row of windows, from the photo at full resolution. */
	readStrips(lines: PrintLine[], windowCount: number): RgbaImage;
}

interface Print {
	lines: PrintLine[];
	/** Points the way in which the lines read. Null if that is in doubt. */
	readingDirection: Line | null;
}

interface Reading {
	lines: PrintLine[];
	/** The sum of the votes in standard deviations of a tie. Negative is against the lines' axes. */
	lead: number;
	letterCount: number;
}

const TEXT_CHECK = { maxLineCount: 60, windowCount: 3, minProbabilitySum: 1.1 };
const DIRECTION_CHECK = { maxLineCount: 24, windowCount: 9 };
/** The leads at which a page is turned, and at which counting stops. */
const MIN_LEAD = 2.6;
const DECISIVE_LEAD = 4;
/** Counting also stops at a tie after this many votes, as on handwriting. */
const TIE = { minVoteCount: 64, maxLead: 1 };
/** Blurred print gives many weak votes, whose errors agree. This keeps them from adding up. */
const VARIANCE_FLOOR_PER_VOTE = 0.08;

/** Returns those of `lines` that are text, unlike wood grain, rules or the rows of a picture. */
export function filterTextLines(sample: PrintSample, lines: PrintLine[]): PrintLine[] {
	if (lines.length === 0) return [];
	const { maxLineCount, windowCount, minProbabilitySum } = TEXT_CHECK;
	const longLines = lines.slice(0, maxLineCount);
	const strips = sample.readStrips(longLines, windowCount);
	return longLines.filter((_, row) => {
		const probabilities = readStripWindows(strips, row, windowCount).map(
			(window) => rateWindow(window).textProbability,
		);
		return getSum(probabilities) > minProbabilitySum;
	});
}

function rateLines(sample: PrintSample, lines: PrintLine[]): Reading {
	const reading = { lines, lead: 0, letterCount: 0 };
	if (lines.length === 0) return reading;
	const { maxLineCount, windowCount } = DIRECTION_CHECK;
	const longLines = lines.slice(0, maxLineCount);
	const strips = sample.readStrips(longLines, windowCount);
	let sum = 0;
	let variance = 1;
	let voteCount = 0;
	for (let row = 0; row < longLines.length; row++) {
		for (const window of readStripWindows(strips, row, windowCount)) {
			const { vote, textProbability } = rateWindow(window);
			voteCount++;
			sum += vote;
			variance += vote * vote + VARIANCE_FLOOR_PER_VOTE;
			reading.letterCount += textProbability;
		}
		reading.lead = sum / Math.sqrt(variance);
		const isTied = voteCount >= TIE.minVoteCount && Math.abs(reading.lead) < TIE.maxLead;
		if (isTied || Math.abs(reading.lead) >= DECISIVE_LEAD) break;
	}
	return reading;
}

function findBestReading(sample: PrintSample, isOnPage: (line: PrintLine) => boolean): Reading {
	const readings: Reading[] = [];
	for (const lines of findPrintLines(sample.pixels)) {
		const reading = rateLines(sample, lines.filter(isOnPage));
		if (Math.abs(reading.lead) >= DECISIVE_LEAD) return reading;
		readings.push(reading);
	}
	const getScore = ({ lead, letterCount }: Reading): number =>
		letterCount * (MIN_LEAD + Math.abs(lead));
	return readings.sort((first, second) => getScore(second) - getScore(first))[0];
}

/** Finds the lines of print in `sample` for which `isOnPage` holds, and the way they read. */
export function readPrint(sample: PrintSample, isOnPage: (line: PrintLine) => boolean): Print {
	const { lines, lead } = findBestReading(sample, isOnPage);
	if (Math.abs(lead) < MIN_LEAD) return { lines, readingDirection: null };
	return { lines, readingDirection: lead > 0 ? lines[0].axis : reverseLine(lines[0].axis) };
}

/** Only the green channel is read. */
function invertImage(image: RgbaImage): RgbaImage {
	const data = image.data.slice();
	for (let offset = 1; offset < data.length; offset += 4) data[offset] = 255 - data[offset];
	return { ...image, data };
}

/** Finds the light text on a dark ground for which `isIncluded` holds. */
export function findLightText(
	sample: PrintSample,
	isIncluded: (line: PrintLine) => boolean,
): PrintLine[] {
	const negative: PrintSample = {
		pixels: invertImage(sample.pixels),
		readStrips: (lines, windowCount) => invertImage(sample.readStrips(lines, windowCount)),
	};
	return filterTextLines(negative, [...findPrintLines(negative.pixels)].flat().filter(isIncluded));
}
