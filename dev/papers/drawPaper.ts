export const PAPER_COUNT = 1;

/** Draws sample paper number `paperIndex`, flat and upright, `width` pixels wide. */
export function drawPaper(paperIndex: number, width: number): OffscreenCanvas {
	const canvas = new OffscreenCanvas(width, Math.round(width * Math.SQRT2));
	const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
	context.fillStyle = "white";
	context.fillRect(0, 0, canvas.width, canvas.height);
	context.fillStyle = "black";
	context.font = `bold ${width / 16}px sans-serif`;
	context.fillText(`Page ${paperIndex + 1}`, width / 10, width / 6);
	return canvas;
}
