import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

const RECEIPT_SVG = `<svg width="400" height="520" font-family="sans-serif" font-size="22">
	<rect width="400" height="520" fill="#443322"/>
	<rect x="40" y="40" width="320" height="440" fill="white"/>
	<text x="70" y="120" font-size="36" font-weight="bold">Acme Water</text>
	<text x="70" y="200">Receipt</text>
	<text x="70" y="250">Date: 14 March 2026</text>
	<text x="70" y="300">Total paid 42.00</text>
</svg>`;

/** Writes a video of a small receipt. Returns the Chromium arguments of a webcam that plays it. */
export async function createFakeWebcam(videoPath: string) {
	await mkdir(path.dirname(videoPath), { recursive: true });
	await sharp(Buffer.from(RECEIPT_SVG)).jpeg({ quality: 85 }).toFile(videoPath);
	return ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${videoPath}`];
}
