import type { Bytes } from "../core/types";

export interface TextBox {
	/** Of the top left corner. */
	x: number;
	y: number;
	width: number;
	height: number;
}

/** One word. Its box is in fractions of the upright page's width and height. */
export interface TextWord extends TextBox {
	text: string;
}

/** The words of one printed line, in reading order. */
export type TextLine = TextWord[];

/** One or more words that share a box, which is in pixels. */
export interface TextRun extends TextBox {
	text: string;
}

export interface TextDevice {
	/** Reads an upright JPEG in English and French, offline. Returns the runs of each line. */
	recognizeText(path: string): Promise<TextRun[][]>;
	/** Reads `assets/cmaps.zip`, which is part of the app. */
	readCMapArchive(): Promise<Bytes>;
	/** The ISO 3166 code of the region in the phone's settings. */
	getRegionCode(): string | null;
	copyToClipboard(text: string): Promise<void>;
}
