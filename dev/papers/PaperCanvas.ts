import type { TextRun } from "@/device/text/types";

export const PAPER_WIDTH_MM = 210;
export const LEFT_MARGIN = 22;
export const RIGHT_MARGIN = PAPER_WIDTH_MM - LEFT_MARGIN;

const INK_COLOR = "#1c1f26";
export const PEN_COLOR = "#1e3a9e";

interface TextStyle {
	/** In millimetres. */
	size?: number;
	family?: string;
	variant?: "normal" | "bold" | "italic";
	color?: string;
	align?: CanvasTextAlign;
}

/** An A4 sheet on which all coordinates are millimetres. Blocks flow downwards from `y`. */
export class PaperCanvas {
	readonly canvas: OffscreenCanvas;
	/** The level text that has been drawn, in pixels. */
	readonly runs: TextRun[] = [];
	y = 30;
	private readonly context: OffscreenCanvasRenderingContext2D;

	constructor(pixelWidth: number) {
		this.canvas = new OffscreenCanvas(pixelWidth, Math.round(pixelWidth * Math.SQRT2));
		this.context = this.canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
		this.context.scale(pixelWidth / PAPER_WIDTH_MM, pixelWidth / PAPER_WIDTH_MM);
		this.context.textRendering = "geometricPrecision";
		this.fillRectangle(0, 0, PAPER_WIDTH_MM, 300, "white");
	}

	fillRectangle(x: number, y: number, width: number, height: number, color: string): void {
		this.context.fillStyle = color;
		this.context.fillRect(x, y, width, height);
	}

	/** Strokes the SVG path `pathData`, with its origin at `x` and the current `y`. */
	strokePath(pathData: string, x: number, color: string): void {
		const { context } = this;
		context.save();
		context.translate(x, this.y);
		Object.assign(context, { strokeStyle: color, lineWidth: 0.5, lineCap: "round" });
		context.stroke(new Path2D(pathData));
		context.restore();
	}

	/** Draws `text` on the baseline `y` without advancing it. */
	drawText(text: string, x: number, style: TextStyle = {}): void {
		this.applyStyle(style);
		this.context.fillText(text, x, this.y);
		const { a: scale, b: skew } = this.context.getTransform();
		if (skew !== 0) return;
		const metrics = this.context.measureText(text);
		this.runs.push({
			text,
			x: scale * (x - metrics.actualBoundingBoxLeft),
			y: scale * (this.y - metrics.actualBoundingBoxAscent),
			width: scale * metrics.width,
			height: scale * (metrics.actualBoundingBoxAscent + metrics.actualBoundingBoxDescent),
		});
	}

	drawParagraph(text: string, style: TextStyle = {}, lineHeight = 5.6): void {
		this.applyStyle(style);
		const lines = [""];
		for (const word of text.split(" ")) {
			const width = this.context.measureText(lines.at(-1) + word).width;
			if (width > RIGHT_MARGIN - LEFT_MARGIN) lines.push("");
			lines[lines.length - 1] += `${word} `;
		}
		for (const line of lines) {
			this.drawText(line, LEFT_MARGIN, style);
			this.y += lineHeight;
		}
	}

	/** The first row is the header. All columns but the first are right-aligned. */
	drawTable(rows: string[][], color: string): void {
		for (const [rowIndex, [label, ...values]] of rows.entries()) {
			const isHeader = rowIndex === 0;
			const style: TextStyle = isHeader ? { variant: "bold", color: "white" } : {};
			const width = RIGHT_MARGIN - LEFT_MARGIN;
			this.fillRectangle(LEFT_MARGIN, this.y + 3, width, isHeader ? -9 : -0.2, color);
			this.drawText(label, LEFT_MARGIN + 3, style);
			for (const [index, value] of values.toReversed().entries()) {
				this.drawText(value, RIGHT_MARGIN - 3 - 28 * index, { ...style, align: "right" });
			}
			this.y += 9;
		}
	}

	drawSignature(label: string, x: number): void {
		this.strokePath("M2 -8c6-16 9-9 3 0s8-14 8-5 5-7 7-2 4-5 7-1 9-2 18-3", x, PEN_COLOR);
		this.fillRectangle(x, this.y - 5, 62, 0.25, INK_COLOR);
		this.drawText(label, x, { size: 3.2 });
	}

	drawStamp(text: string, x: number, color: string): void {
		const { context } = this;
		context.save();
		context.translate(x, this.y);
		context.rotate(-0.2);
		context.translate(0, -this.y);
		context.globalAlpha = 0.8;
		this.strokePath("M-25 -11h50v16h-50zM-26.5 -12.5h53v19h-53z", 0, color);
		this.drawText(text, 0, { size: 8, variant: "bold", color, align: "center" });
		context.restore();
	}

	private applyStyle(style: TextStyle): void {
		const { size = 3.8, family = "Helvetica, Arial, sans-serif", variant = "normal" } = style;
		this.context.font = `${variant} ${size}px ${family}`;
		this.context.fillStyle = style.color ?? INK_COLOR;
		this.context.textAlign = style.align ?? "left";
	}
}
