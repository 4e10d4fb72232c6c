import type { Point } from "@/services/scan/geometry";
import type { Color } from "./colors";

export type Transform = (point: Point) => Point;

export interface Box {
	left: number;
	top: number;
	right: number;
	bottom: number;
}

interface Style {
	opacity?: number;
	/** Standard deviation in the drawing's own units. */
	blur?: number;
}

const POINTS_PER_SIDE = 12;

export function createBox(left: number, top: number, width: number, height: number): Box {
	return { left, top, right: left + width, bottom: top + height };
}

export function expandBox({ left, top, right, bottom }: Box, x: number, y = x): Box {
	return { left: left - x, top: top - y, right: right + x, bottom: bottom + y };
}

export function getBoxCorners({ left, top, right, bottom }: Box): Point[] {
	return [
		{ x: left, y: top },
		{ x: right, y: top },
		{ x: right, y: bottom },
		{ x: left, y: bottom },
	];
}

/** Subdivides a segment so that it follows a nonlinear transform. */
export function subdivideSegment(start: Point, end: Point): Point[] {
	return Array.from({ length: POINTS_PER_SIDE + 1 }, (_, index) => ({
		x: start.x + ((end.x - start.x) * index) / POINTS_PER_SIDE,
		y: start.y + ((end.y - start.y) * index) / POINTS_PER_SIDE,
	}));
}

/** `chamfer` cuts the corners, which approximates rounding. */
export function getBoxOutline({ left, top, right, bottom }: Box, chamfer = 0): Point[] {
	return [
		...subdivideSegment({ x: left + chamfer, y: top }, { x: right - chamfer, y: top }),
		...subdivideSegment({ x: right, y: top + chamfer }, { x: right, y: bottom - chamfer }),
		...subdivideSegment({ x: right - chamfer, y: bottom }, { x: left + chamfer, y: bottom }),
		...subdivideSegment({ x: left, y: bottom - chamfer }, { x: left, y: top + chamfer }),
	];
}

export function getEllipseOutline(center: Point, radiusX: number, radiusY = radiusX): Point[] {
	return Array.from({ length: 21 }, (_, index) => ({
		x: center.x + radiusX * Math.cos((index * Math.PI) / 10),
		y: center.y + radiusY * Math.sin((index * Math.PI) / 10),
	}));
}

/** Scales, rotates and then translates to `origin`. */
export function createPlacement(origin: Point, angle = 0, scale = 1): Transform {
	const cosine = scale * Math.cos(angle);
	const sine = scale * Math.sin(angle);
	return ({ x, y }) => ({
		x: origin.x + x * cosine - y * sine,
		y: origin.y + x * sine + y * cosine,
	});
}

function formatColor(color: Color): string {
	return `rgb(${color.map((level) => Math.max(0, Math.min(255, Math.round(level))))})`;
}

/** Collects SVG shapes. SVG has no perspective, so `transform` maps each point to pixels. */
export class Drawing {
	constructor(
		readonly transform: Transform,
		readonly elements: string[] = [],
	) {}

	/** A view that applies `inner` first and adds its shapes to this drawing. */
	createTransformedView(inner: Transform): Drawing {
		return new Drawing((point) => this.transform(inner(point)), this.elements);
	}

	fillPolygon(points: Point[], color: Color, style: Style = {}): void {
		this.addPath(
			[points],
			`fill="${formatColor(color)}" fill-opacity="${style.opacity ?? 1}"`,
			style,
		);
	}

	fillBox(box: Box, color: Color, style: Style = {}): void {
		this.fillPolygon(getBoxOutline(box), color, style);
	}

	strokePaths(paths: Point[][], color: Color, width: number, style: Style = {}): void {
		const paint = `fill="none" stroke="${formatColor(color)}" stroke-opacity="${style.opacity ?? 1}"`;
		this.addPath(
			paths,
			`${paint} stroke-linejoin="bevel" stroke-width="${this.convertToPixels(width)}"`,
			style,
		);
	}

	private convertToPixels(length: number): number {
		const start = this.transform({ x: 0, y: 0 });
		const end = this.transform({ x: length, y: 0 });
		return Math.hypot(end.x - start.x, end.y - start.y);
	}

	private addPath(paths: Point[][], attributes: string, { blur }: Style): void {
		const formatPoint = ({ x, y }: Point) => `${x.toFixed(2)} ${y.toFixed(2)}`;
		const data = paths.map((path) => `M${path.map(this.transform).map(formatPoint).join("L")}`);
		const filter = blur ? `filter="blur(${this.convertToPixels(blur).toFixed(2)})"` : "";
		this.elements.push(`<path d="${data.join("")}" ${attributes} ${filter}/>`);
	}
}
