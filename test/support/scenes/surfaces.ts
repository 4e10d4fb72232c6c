import type { Size } from "@/utils/size";
import { type Color, pickBrown, pickColor, pickGray, scaleColor, tintColor } from "./colors";
import { hashInteger, type Random } from "./random";

/** A texture blends from `base` at 0 to `accent` at 1. Coordinates are in photo long sides. */
interface Surface {
	base: Color;
	accent: Color;
	texture: (x: number, y: number) => number;
}

/** Smooth value noise from 0 to 1, with features about one unit wide. */
export function getNoise(x: number, y: number): number {
	const column = Math.floor(x);
	const row = Math.floor(y);
	const u = (x - column) ** 2 * (3 - 2 * (x - column));
	const v = (y - row) ** 2 * (3 - 2 * (y - row));
	const rowStride = 7919;
	const key = row * rowStride + column;
	const top = hashInteger(key) * (1 - u) + hashInteger(key + 1) * u;
	const bottom = hashInteger(key + rowStride) * (1 - u) + hashInteger(key + rowStride + 1) * u;
	return (top * (1 - v) + bottom * v) / 2 ** 32;
}

function createWood(random: Random): Surface {
	const base = pickBrown(random);
	const frequency = random.getFloat(15, 70);
	return {
		base,
		accent: scaleColor(base, random.getFloat(0.55, 0.95)),
		texture: (x, y) =>
			0.6 * getNoise(2 * x, frequency * y + 2 * getNoise(3 * x, 3 * y)) +
			0.4 * getNoise(9 * x, 3 * frequency * y),
	};
}

function createCarpet(random: Random): Surface {
	const base = tintColor(random, pickGray(random, 50, 210), 30);
	const frequency = random.getFloat(60, 300);
	return {
		base,
		accent: scaleColor(base, random.getFloat(0.3, 0.8)),
		texture: (x, y) =>
			getNoise(frequency * x, frequency * y) * (0.5 + 0.5 * getNoise(6 * x, 18 * y)),
	};
}

function createMarble(random: Random): Surface {
	const frequency = random.getFloat(3, 12);
	const sharpness = random.getFloat(6, 30);
	return {
		base: random.getBoolean(0.6) ? pickGray(random, 150, 225) : pickColor(random, 20, 140),
		accent: pickBrown(random),
		texture: (x, y) =>
			Math.max(
				0,
				1 -
					sharpness *
						Math.abs(getNoise(frequency * x, frequency * y) + 0.2 * getNoise(40 * x, 40 * y) - 0.6),
			),
	};
}

function createCloth(random: Random): Surface {
	const frequency = random.getFloat(25, 160);
	const crossWeight = random.pickItem([0, 0.5]);
	return {
		base: pickGray(random, 60, 225),
		accent: pickColor(random),
		texture: (x, y) =>
			0.5 * Number(Math.sin(frequency * x + 2 * getNoise(4 * x, 4 * y)) > 0) +
			crossWeight * Number(Math.sin(frequency * y) > 0),
	};
}

function createPlainSurface(base: Color): Surface {
	return { base, accent: scaleColor(base, 0.95), texture: (x, y) => getNoise(3 * x, 3 * y) };
}

function pickSurface(random: Random, paper: Color, isLight: boolean): Surface {
	const createWhiteDesk = () =>
		createPlainSurface(tintColor(random, scaleColor(paper, random.getFloat(0.86, 1.07)), 12));
	if (isLight) return createWhiteDesk();
	const createDarkDesk = () => createPlainSurface(pickGray(random, 12, 150));
	const createColoredDesk = () => createPlainSurface(pickColor(random, 60, 220));
	return random.pickItem([
		createWood,
		createWood,
		createWood,
		createCarpet,
		createMarble,
		createCloth,
		createWhiteDesk,
		createWhiteDesk,
		createWhiteDesk,
		createDarkDesk,
		createDarkDesk,
		createColoredDesk,
	])(random);
}

/** RGB pixels of a desk. Some desks, and all with `isLight`, are nearly the color of `paper`. */
export function renderSurface(
	random: Random,
	{ width, height }: Size,
	paper: Color,
	isLight: boolean,
): Uint8ClampedArray {
	const { base, accent, texture } = pickSurface(random, paper, isLight);
	const angle = random.pickItem([0, Math.PI / 2]) + random.getDeviation(0.7);
	const cosine = Math.cos(angle) / Math.max(width, height);
	const sine = Math.sin(angle) / Math.max(width, height);
	const phase = random.getFloat(2, 100);
	const pixels = new Uint8ClampedArray(width * height * 3);
	for (let y = 0, offset = 0; y < height; y++) {
		for (let x = 0; x < width; x++) {
			const blend = texture(phase + x * cosine - y * sine, phase + x * sine + y * cosine);
			for (let channel = 0; channel < 3; channel++) {
				pixels[offset++] = base[channel] + blend * (accent[channel] - base[channel]);
			}
		}
	}
	return pixels;
}
