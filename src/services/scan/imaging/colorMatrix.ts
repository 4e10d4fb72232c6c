import type { SkPaint } from "@shopify/react-native-skia";
import type { SkiaScope } from "./SkiaScope";

/** For each output channel, the weights of the input's red, green and blue. */
type ChannelMix = number[][];

export const LUMA_WEIGHTS = [0.3, 0.59, 0.11];
export const GRAY_MIX = [LUMA_WEIGHTS, LUMA_WEIGHTS, LUMA_WEIGHTS];
export const IDENTITY_MIX = [
	[1, 0, 0],
	[0, 1, 0],
	[0, 0, 1],
];

export function getLuma(color: number[]): number {
	return LUMA_WEIGHTS.reduce((sum, weight, channel) => sum + weight * color[channel], 0);
}

/** Makes `paint` draw each colour as `gain * mix(colour) + offset`, in channels from 0 to 1. */
export function setColorMatrix(
	scope: SkiaScope,
	paint: SkPaint,
	{
		mix = IDENTITY_MIX,
		gain = 1,
		offset = 0,
	}: { mix?: ChannelMix; gain?: number; offset?: number },
): void {
	const colorRows = mix.flatMap((weights) => [
		...weights.map((weight) => weight * gain),
		0,
		offset,
	]);
	const alphaRow = [0, 0, 0, 1, 0];
	const filter = scope.api.Skia.ColorFilter.MakeMatrix([...colorRows, ...alphaRow]);
	paint.setColorFilter(scope.trackObject(filter));
}
