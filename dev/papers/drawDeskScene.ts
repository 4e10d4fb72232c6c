import { drawPaper } from "./drawPaper";

export const SCENE_SIZE = { width: 1600, height: 2300 };

const PAPER_WIDTH = 880;
const FOCAL_LENGTH = 0.65 * Math.hypot(SCENE_SIZE.width, SCENE_SIZE.height);
/** The angles of the camera in successive scenes, in radians. */
const CAMERA_POSES = [
	{ roll: 0.06, pitch: 0.16 },
	{ roll: -0.05, pitch: 0.22 },
	{ roll: 0.03, pitch: 0.1 },
];

function drawDesk(context: CanvasRenderingContext2D): void {
	const { width, height } = SCENE_SIZE;
	context.fillStyle = "#7a5638";
	context.fillRect(0, 0, width, height);
	for (let x = -100; x < width + 100; x += 23) {
		const variation = Math.abs(Math.sin(x * x));
		context.strokeStyle = `rgba(50, 28, 12, ${0.04 + 0.12 * variation})`;
		context.lineWidth = 2 + 9 * variation;
		context.stroke(new Path2D(`M${x} 0q${70 * Math.sin(x / 260)} ${height / 2} 30 ${height}`));
	}
}

/** Projects `paper`, tilted about its horizontal axis, one output row at a time. */
function tiltPaper(paper: OffscreenCanvas, pitch: number): OffscreenCanvas {
	const canvas = new OffscreenCanvas(paper.width * 1.25, paper.height * 1.25);
	const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
	for (let row = 0; row < canvas.height; row++) {
		const y = row - canvas.height / 2;
		const scale = 1 + (y * Math.tan(pitch)) / FOCAL_LENGTH;
		const sourceY = paper.height / 2 + y / (scale * Math.cos(pitch));
		const width = paper.width * scale;
		context.drawImage(paper, 0, sourceY, paper.width, 1, (canvas.width - width) / 2, row, width, 1);
	}
	return canvas;
}

/** Fills the canvas with a photo: a sample paper on a desk, at an angle and unevenly lit. */
export function drawDeskScene(
	context: CanvasRenderingContext2D,
	sceneIndex: number,
	isTorchOn: boolean,
): void {
	const { width, height } = SCENE_SIZE;
	const { roll, pitch } = CAMERA_POSES[sceneIndex % CAMERA_POSES.length];
	const paper = tiltPaper(drawPaper(sceneIndex, PAPER_WIDTH), pitch);
	context.reset();
	context.scale(context.canvas.width / width, context.canvas.height / height);
	drawDesk(context);
	context.save();
	context.translate(width / 2, height / 2);
	context.rotate(roll);
	context.drawImage(paper, -paper.width / 2, -paper.height / 2);
	context.restore();

	const light = context.createLinearGradient(0, 0, width, height);
	light.addColorStop(0.2, "#fffcf4");
	light.addColorStop(1, isTorchOn ? "#e6e6e6" : "#8f877e");
	context.globalCompositeOperation = "multiply";
	context.fillStyle = light;
	context.fillRect(0, 0, width, height);
}
