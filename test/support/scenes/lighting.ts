import type { RgbaImage } from "@/services/scan/detection/planes";
import type { Random } from "./random";
import { getNoise } from "./surfaces";

/** Returns the fraction of light that is blocked at a point, in photo long sides from the center. */
type Shadow = (x: number, y: number) => number;

/** The shadow of a phone or an arm: a wedge with a hard or soft, straight or wavy border. */
function createShadow(random: Random): Shadow {
	const apex = { x: random.getDeviation(0.4), y: random.getDeviation(0.4) };
	const firstAngle = random.getFloat(0, 2 * Math.PI);
	const [first, second] = [firstAngle, firstAngle + random.getFloat(0, 2.5)].map((angle) => ({
		x: Math.cos(angle),
		y: Math.sin(angle),
	}));
	const penumbra = random.pickItem([0.006, 0.015, 0.04, 0.12]);
	const waviness = random.pickItem([0, 0.05, 0.15]);
	const depth = random.getFloat(0.12, 0.58);
	return (x, y) => {
		const deltaX = x - apex.x;
		const deltaY = y - apex.y;
		const distance = Math.min(
			deltaX * first.x + deltaY * first.y,
			deltaX * second.x + deltaY * second.y,
		);
		if (distance < 0) return 0;
		return (
			depth *
			Math.max(0, Math.min(1, (distance - waviness * getNoise(7 * deltaX, 7 * deltaY)) / penumbra))
		);
	};
}

/** Applies exposure, a color cast, falloff, cast shadows and sensor noise in place. */
export function applyLighting(
	random: Random,
	{ data, width, height }: RgbaImage,
	maxNoise: number,
): void {
	const exposure = random.getBoolean(0.12)
		? random.getFloat(0.28, 0.7)
		: random.getFloat(0.72, 1.2);
	const warmth = random.getDeviation(0.14);
	const channelGains = [1 + warmth, 1 + random.getDeviation(0.07), 1 - warmth];
	// Shadows are lit by ambient light, whose color differs from the lamp's.
	const shadowTint = random.getDeviation(0.25);
	const shadowGains = [1 + shadowTint, 1, 1 - shadowTint];
	const slope = { x: random.getDeviation(0.6), y: random.getDeviation(0.6) };
	const vignette = random.getFloat(0, 0.6);
	const mottling = random.pickItem([0, 0.04, 0.14]);
	const noise = random.getFloat(0.3, maxNoise);
	const shadows = Array.from({ length: random.pickItem([0, 0, 1, 1, 2]) }, () =>
		createShadow(random),
	);
	const longSide = Math.max(width, height);
	for (let index = 0; index < width * height; index++) {
		const x = ((index % width) - width / 2) / longSide;
		const y = (Math.floor(index / width) - height / 2) / longSide;
		const light = exposure * (1 + slope.x * x + slope.y * y - vignette * (x * x + y * y));
		let shade = mottling && mottling * getNoise(9 * x + 100 * warmth, 9 * y);
		for (const shadow of shadows) shade = Math.max(shade, shadow(x, y));
		const grain = random.getFloat(-noise, noise);
		for (let channel = 0; channel < 3; channel++) {
			const gain = light * channelGains[channel] * (1 - shade * shadowGains[channel]);
			data[4 * index + channel] = Math.max(
				0,
				Math.min(255, data[4 * index + channel] * gain + grain),
			);
		}
	}
}
