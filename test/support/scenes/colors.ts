import type { Random } from "./random";

export type Color = readonly [red: number, green: number, blue: number];

export const BLACK: Color = [0, 0, 0];

export function scaleColor([red, green, blue]: Color, factor: number): Color {
	return [red * factor, green * factor, blue * factor];
}

/** Shifts `color` toward warm or cool by at most `limit` levels. */
export function tintColor(random: Random, [red, green, blue]: Color, limit: number): Color {
	const warmth = random.getDeviation(limit);
	return [red + warmth, green + random.getDeviation(limit / 3), blue - warmth];
}

export function pickGray(random: Random, minLevel: number, maxLevel: number): Color {
	const level = random.getFloat(minLevel, maxLevel);
	return tintColor(random, [level, level, level], 8);
}

export function pickColor(random: Random, minLevel = 10, maxLevel = 220): Color {
	const pickLevel = () => random.getFloat(minLevel, maxLevel);
	return [pickLevel(), pickLevel(), pickLevel()];
}

/** A color of wood or skin. */
export function pickBrown(random: Random): Color {
	const red = random.getFloat(70, 240);
	const saturation = random.getFloat(0.12, 0.8);
	return [red, red * (1 - saturation * random.getFloat(0.4, 0.7)), red * (1 - saturation)];
}
