import { describe, expect, it } from "vitest";
import { DETECTION_LONG_SIDE } from "@/services/scan/detection/detectOutline";
import { measureOverlap } from "@/services/scan/detection/polygons";
import { getSum } from "@/services/scan/detection/statistics";
import { generateScene } from "../../support/scenes/generateScene";
import type { SceneKind } from "../../support/scenes/sceneKinds";
import { detectCorners } from "./drawPhoto";

/** The model is not trained on these seeds. */
const SEEDS = Array.from({ length: 6 }, (_, index) => index);
const MIN_COUNTS = [
	[5, "sheet"],
	[4, "stack"],
	[5, "receipt"],
	[5, "card"],
	[5, "notebook"],
	[5, "book"],
	[5, "spread"],
	[5, "onLightDesk"],
	[4, "inHand"],
	[3, "onWriting"],
] as const;

function generateScenes(kind: SceneKind) {
	return Promise.all(SEEDS.map((seed) => generateScene(seed, DETECTION_LONG_SIDE, kind)));
}

async function countAccurateOutlines(kind: SceneKind) {
	const accurateScenes = (await generateScenes(kind)).filter(
		({ image, corners }) =>
			corners && measureOverlap(detectCorners(image), corners, image).intersectionOverUnion >= 0.85,
	);
	return accurateScenes.length;
}

describe("detection in generated scenes", () => {
	const counts = new Map<SceneKind, number>();

	async function getAccurateCount(kind: SceneKind) {
		const count = counts.get(kind) ?? (await countAccurateOutlines(kind));
		counts.set(kind, count);
		return count;
	}

	it.each(MIN_COUNTS)(
		"reaches an IoU of 0.85 in at least %d of 6 %s scenes",
		async (minCount, kind) => {
			expect(await getAccurateCount(kind)).toBeGreaterThanOrEqual(minCount);
		},
	);

	it("reaches an IoU of 0.85 in at least 50 of those 60 scenes", async () => {
		const kindCounts = await Promise.all(MIN_COUNTS.map(([, kind]) => getAccurateCount(kind)));
		expect(getSum(kindCounts)).toBeGreaterThanOrEqual(50);
	});

	it.each(["emptyDesk", "flatbedScan", "closeUp", "screenshot"] as const)(
		"crops no %s scene",
		async (kind) => {
			const detections = (await generateScenes(kind)).map(({ image }) => detectCorners(image));
			expect(detections).toEqual(SEEDS.map(() => null));
		},
	);
});
