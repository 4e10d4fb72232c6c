import { describe, expect, it } from "vitest";
import { DETECTION_LONG_SIDE } from "@/services/scan/detection/detectOutline";
import { measureOverlap } from "@/services/scan/detection/polygons";
import { generateScene } from "../../support/scenes/generateScene";
import type { SceneKind } from "../../support/scenes/sceneKinds";
import { detectCorners } from "./drawPhoto";

/** The model is not trained on these seeds. */
const SEEDS = Array.from({ length: 12 }, (_, index) => index);

function generateScenes(kind: SceneKind) {
	return Promise.all(SEEDS.map((seed) => generateScene(seed, DETECTION_LONG_SIDE, kind)));
}

describe("detection in generated scenes", () => {
	it.each([
		[9, "sheet"],
		[7, "stack"],
		[9, "receipt"],
		[9, "card"],
		[9, "notebook"],
		[9, "book"],
		[9, "spread"],
		[9, "onLightDesk"],
		[9, "inHand"],
		[6, "onWriting"],
	] as const)("reaches an IoU of 0.85 in at least %d of 12 %s scenes", async (minCount, kind) => {
		const accurate = (await generateScenes(kind)).filter(
			({ image, corners }) =>
				corners &&
				measureOverlap(detectCorners(image), corners, image).intersectionOverUnion >= 0.85,
		);
		expect(accurate.length).toBeGreaterThanOrEqual(minCount);
	});

	it.each(["emptyDesk", "flatbedScan", "closeUp", "screenshot"] as const)(
		"crops no %s scene",
		async (kind) => {
			const detections = (await generateScenes(kind)).map(({ image }) => detectCorners(image));
			expect(detections).toEqual(SEEDS.map(() => null));
		},
	);
});
