import sharp from "sharp";
import type { Point, Quad } from "@/services/scan/geometry";
import type { Size } from "@/utils/size";

export const A4_MILLIMETERS: Size = { width: 210, height: 297 };

export interface PageScene {
	/** SVG elements in millimetres, drawn on white paper. */
	content: string;
	paperSize?: Size;
	photoSize?: Size;
	/** Rotation of the sheet about its horizontal and vertical axes, in degrees. */
	tilt?: Point;
	/** Clockwise rotation of the sheet in the photo, in degrees. */
	roll?: number;
	/** Above about 1.15, the sheet runs out of the frame. */
	zoom?: number;
	/** In photo diagonals. */
	focalLength?: number;
	/** The colour in which the camera records white paper. */
	lightColor?: readonly number[];
}

const DESK_LEVEL = 50;
const PENUMBRA_STEP_COUNT = 48;

/** Returns a pinhole camera's mappings between millimetres on the sheet and photo pixels. */
export function createCamera({
	paperSize = A4_MILLIMETERS,
	photoSize = { width: 900, height: 1200 },
	tilt = { x: 0, y: 0 },
	roll = 0,
	zoom = 1,
	focalLength = 0.62,
}: Omit<PageScene, "content">) {
	const [angleX, angleY, angleZ] = [tilt.x, tilt.y, roll].map((angle) => (angle * Math.PI) / 180);
	const rollVector = (x: number, y: number, z: number) => [
		x * Math.cos(angleZ) - y * Math.sin(angleZ),
		x * Math.sin(angleZ) + y * Math.cos(angleZ),
		z,
	];
	const across = rollVector(Math.cos(angleY), 0, -Math.sin(angleY));
	const down = rollVector(
		Math.sin(angleX) * Math.sin(angleY),
		Math.cos(angleX),
		Math.sin(angleX) * Math.cos(angleY),
	);
	const focalPixels = focalLength * Math.hypot(photoSize.width, photoSize.height);
	const fit = Math.max(paperSize.width / photoSize.width, paperSize.height / photoSize.height);
	const depthRange = Math.abs(across[2]) * paperSize.width + Math.abs(down[2]) * paperSize.height;
	const distance = (1.15 * focalPixels * fit + depthRange / 2) / zoom;

	function projectPoint(pageX: number, pageY: number): Point {
		const u = pageX - paperSize.width / 2;
		const v = pageY - paperSize.height / 2;
		const scale = focalPixels / (distance + u * across[2] + v * down[2]);
		return {
			x: photoSize.width / 2 + (u * across[0] + v * down[0]) * scale,
			y: photoSize.height / 2 + (u * across[1] + v * down[1]) * scale,
		};
	}

	function castRay(photoX: number, photoY: number): Point {
		const rayX = (photoX - photoSize.width / 2) / focalPixels;
		const rayY = (photoY - photoSize.height / 2) / focalPixels;
		const a = across[0] - rayX * across[2];
		const b = down[0] - rayX * down[2];
		const c = across[1] - rayY * across[2];
		const d = down[1] - rayY * down[2];
		const scale = distance / (a * d - b * c);
		return {
			x: paperSize.width / 2 + (rayX * d - rayY * b) * scale,
			y: paperSize.height / 2 + (rayY * a - rayX * c) * scale,
		};
	}

	const corners: Quad = [
		projectPoint(0, 0),
		projectPoint(paperSize.width, 0),
		projectPoint(paperSize.width, paperSize.height),
		projectPoint(0, paperSize.height),
	];
	return { paperSize, photoSize, corners, projectPoint, castRay };
}

/** Renders a JPEG of a sheet on a dark desk, without the app's imaging code. */
export async function photographPage(scene: PageScene): Promise<{ bytes: Buffer; corners: Quad }> {
	const { content, lightColor = [215, 200, 175] } = scene;
	const { paperSize, photoSize, corners, castRay } = createCamera(scene);
	const pixelsPerMillimeter = Math.ceil((1.5 * photoSize.height) / paperSize.height);
	const sheetWidth = Math.round(paperSize.width * pixelsPerMillimeter);
	const sheetHeight = Math.round(paperSize.height * pixelsPerMillimeter);
	const svg = `<svg width="${sheetWidth}" height="${sheetHeight}">
		<rect width="100%" height="100%" fill="white"/>
		<g transform="scale(${pixelsPerMillimeter})">${content}</g>
	</svg>`;
	const sheet = await sharp(Buffer.from(svg)).removeAlpha().blur(0.8).raw().toBuffer();

	const pixels = Buffer.alloc(photoSize.width * photoSize.height * 3, DESK_LEVEL);
	for (let pixel = 0; pixel < pixels.length / 3; pixel++) {
		const point = castRay(
			(pixel % photoSize.width) + 0.5,
			Math.floor(pixel / photoSize.width) + 0.5,
		);
		const x = Math.floor(point.x * pixelsPerMillimeter);
		const y = Math.floor(point.y * pixelsPerMillimeter);
		if (x < 0 || y < 0 || x >= sheetWidth || y >= sheetHeight) continue;
		for (let channel = 0; channel < 3; channel++) {
			const reflectance = sheet[(y * sheetWidth + x) * 3 + channel] / 255;
			pixels[pixel * 3 + channel] = reflectance * lightColor[channel];
		}
	}
	const photo = sharp(pixels, { raw: { ...photoSize, channels: 3 } });
	return { bytes: await photo.jpeg({ quality: 90 }).toBuffer(), corners };
}

/**
 * Returns SVG for a shadow on the polygon `points`, with an edge about `edgeWidth` mm wide around
 * it. The edge consists of nested strokes, because a blur filter takes over a second to render.
 */
export function drawShadow(points: string, edgeWidth: number): string {
	const strokes = Array.from({ length: PENUMBRA_STEP_COUNT }, (_, step) => {
		const fraction = (step + 1) / PENUMBRA_STEP_COUNT;
		const color = `hsl(0,0%,${50 - 50 * Math.cos(Math.PI * fraction)}%)`;
		const width = 3 * edgeWidth * (1 - fraction);
		return `<polygon points="${points}" fill="${color}" stroke="${color}" stroke-width="${width}"/>`;
	});
	return `<mask id="shadow" stroke-linejoin="round">${strokes.join("")}</mask>
		<rect width="${A4_MILLIMETERS.width}" height="${A4_MILLIMETERS.height}" fill="#000814" fill-opacity="0.5" mask="url(#shadow)"/>`;
}

/** Returns SVG for left-aligned `lines`. `x` and `y` are the start of the first baseline. */
export function drawTextLines(
	lines: string[],
	{ x, y, fontSize = 3.5, color = "#222" }: Point & { fontSize?: number; color?: string },
): string {
	const style = `font-family="Liberation Sans, Arial, sans-serif" font-size="${fontSize}" fill="${color}"`;
	return lines
		.map((line, row) => `<text x="${x}" y="${y + 1.5 * fontSize * row}" ${style}>${line}</text>`)
		.join("");
}
