import { readFile } from "node:fs/promises";
import path from "node:path";
import { isCrop } from "@/services/scan/detection/polygons";
import { analyzePhoto } from "@/services/scan/imaging/analyzePhoto";
import { loadNodeSkia } from "./loadNodeSkia";

interface Detection {
	file: string;
	/** Four [x, y] pairs, clockwise from the top left, in the pixels of the upright photo. */
	corners: number[][] | null;
}

/** Prints one entry for each readable file. Other files go to standard error, with exit code 1. */
async function printDetections(files: string[]): Promise<void> {
	const skia = await loadNodeSkia();
	// npm runs scripts in the project's root and passes the caller's directory in INIT_CWD.
	const baseDirectory = process.env.INIT_CWD ?? process.cwd();
	const detections: Detection[] = [];
	for (const file of files) {
		try {
			const { corners, ...size } = await analyzePhoto(
				skia,
				await readFile(path.resolve(baseDirectory, file)),
			);
			detections.push({
				file,
				corners:
					corners && isCrop(corners, size)
						? corners.map(({ x, y }) => [Math.round(x), Math.round(y)])
						: null,
			});
		} catch (error) {
			console.error(`${file}: ${error}`);
			process.exitCode = 1;
		}
	}
	console.log(JSON.stringify(detections));
}

const photoPaths = process.argv.slice(2);
if (photoPaths.length === 0) {
	console.error("Usage: npm run -s detect -- <photo>...");
	process.exitCode = 2;
} else {
	void printDetections(photoPaths);
}
