import type { Point } from "../../geometry";
import {
	alignLine,
	getOffset,
	getPointAt,
	getPosition,
	getTurnCosine,
	getTurnSine,
	type Line,
	turnLine,
} from "../lineGeometry";
import type { RgbaImage } from "../planes";
import { addMoments, type Blob, createBlob, findBlobs, getExtent, type Moments } from "./blobs";
import { findPrintDirection, isWord } from "./printDirection";

/** A row of letters or words. The axes of all lines of an image point the same way. */
export interface PrintLine {
	/** Its origin is the middle of the line. */
	axis: Line;
	length: number;
	thickness: number;
}

/** A blob, in positions along the print's direction and offsets across it. */
interface Piece {
	moments: Moments;
	start: number;
	end: number;
	startOffset: number;
	endOffset: number;
	height: number;
}

interface Chain extends Piece {
	pieceCount: number;
}

/** As a fraction of the image's mean side. */
const MAX_PRINT_HEIGHT = 0.07;
/** In pixels. */
const MIN_PRINT_HEIGHT = 2.2;
/** A word that turns further from the print's direction is a single tall letter. */
const MAX_WORD_SINE = 0.4;
/** In heights of the print. */
const MAX_GAP = 2;
const MAX_OFFSET = 0.5;
const MIN_LINE_LENGTH = 3.5;
const MAX_LINE_THICKNESS = 1.5;
const MAX_HEIGHT_RATIO = 2.2;
/** Bounds the running time on textures. A dense page has about half as many. */
const MAX_BLOB_COUNT = 5000;

function createPiece(blob: Blob, direction: Line): Piece {
	const { moments, axis } = blob;
	const { directionX, directionY } = direction;
	const sine = getTurnSine(direction, axis);
	const cosine = getTurnCosine(direction, axis);
	const isAligned = isWord(blob) && Math.abs(sine) < MAX_WORD_SINE;
	const halfLength = getExtent(moments, directionX, directionY) / 2;
	const rise = isAligned ? (halfLength * sine) / cosine : 0;
	const position = getPosition(direction, axis);
	const offset = getOffset(direction, axis);
	return {
		moments,
		start: position - halfLength,
		end: position + halfLength,
		startOffset: offset - rise,
		endOffset: offset + rise,
		height: isAligned ? blob.thickness : getExtent(moments, -directionY, directionX),
	};
}

function findChain(chains: Chain[], piece: Piece): Chain | null {
	let bestChain: Chain | null = null;
	let minOffset = MAX_OFFSET;
	for (let index = 0; index < chains.length; index++) {
		const chain = chains[index];
		const distance = piece.startOffset - chain.endOffset;
		if (distance > piece.height || distance < -piece.height) continue;
		const height = Math.max(chain.height, piece.height);
		const offset = Math.abs(distance) / height;
		if (offset > minOffset) continue;
		if (height > MAX_HEIGHT_RATIO * Math.min(chain.height, piece.height)) continue;
		if (piece.start - chain.end > MAX_GAP * height || piece.start < chain.end - height) continue;
		minOffset = offset;
		bestChain = chain;
	}
	return bestChain;
}

function extendChain(chain: Chain, piece: Piece): void {
	chain.moments = addMoments(chain.moments, piece.moments);
	chain.height += ((piece.height - chain.height) * piece.moments.count) / chain.moments.count;
	// One letter says less about where the line runs than a word does.
	const length = piece.end - piece.start;
	chain.endOffset += ((piece.endOffset - chain.endOffset) * length) / (length + chain.height / 2);
	chain.end = Math.max(chain.end, piece.end);
	chain.pieceCount++;
}

function linkPieces(pieces: Piece[]): Chain[] {
	const chains: Chain[] = [];
	let openChains: Chain[] = [];
	let lastPruning = Number.NEGATIVE_INFINITY;
	for (const piece of pieces.sort((first, second) => first.start - second.start)) {
		if (piece.start > lastPruning + piece.height) {
			lastPruning = piece.start;
			openChains = openChains.filter(({ end, height }) => piece.start < end + MAX_GAP * height);
		}
		const chain = findChain(openChains, piece);
		if (chain) {
			extendChain(chain, piece);
		} else {
			const newChain = { ...piece, pieceCount: 1 };
			chains.push(newChain);
			openChains.push(newChain);
		}
	}
	return chains;
}

function createPrintLine(chain: Chain, direction: Line): PrintLine | null {
	const { moments, start, end, height, pieceCount } = chain;
	if (pieceCount < 2 || end - start < MIN_LINE_LENGTH * height) return null;
	const blob = createBlob(moments);
	if (blob.thickness > MAX_LINE_THICKNESS * height) return null;
	const axis = alignLine(blob.axis, direction);
	const cosine = getTurnCosine(axis, direction);
	const middle = getPointAt(axis, ((start + end) / 2 - getPosition(direction, axis)) / cosine);
	return {
		axis: { ...axis, ...middle },
		length: (end - start) / cosine,
		thickness: blob.thickness,
	};
}

export function getLineEnds({ axis, length }: PrintLine): Point[] {
	return [getPointAt(axis, -length / 2), getPointAt(axis, length / 2)];
}

export function scalePrintLine({ axis, length, thickness }: PrintLine, scale: number): PrintLine {
	return {
		axis: { ...axis, x: axis.x * scale, y: axis.y * scale },
		length: length * scale,
		thickness: thickness * scale,
	};
}

/**
 * Yields the rows of dark marks in `image`, longest first: those in the likeliest direction, then
 * those across it. Monospaced print forms rows both ways, and so do some textures.
 */
export function* findPrintLines(image: RgbaImage): Generator<PrintLine[]> {
	const maxHeight = MAX_PRINT_HEIGHT * Math.sqrt(image.width * image.height);
	const blobs = findBlobs(image)
		.filter(({ thickness }) => thickness < maxHeight)
		.slice(0, MAX_BLOB_COUNT);
	const angle = findPrintDirection(blobs);
	const likeliest = { x: 0, y: 0, directionX: Math.cos(angle), directionY: Math.sin(angle) };
	for (const direction of [likeliest, turnLine(likeliest)]) {
		const pieces = blobs
			.map((blob) => createPiece(blob, direction))
			.filter(({ height }) => height > MIN_PRINT_HEIGHT && height < maxHeight);
		yield linkPieces(pieces)
			.flatMap((chain) => createPrintLine(chain, direction) ?? [])
			.sort((first, second) => second.length - first.length);
	}
}
