import { type SpawnSyncReturns, spawnSync } from "node:child_process";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createTemporaryDirectory } from "../../support/temporaryDirectory";
import {
	createPolygon,
	DESK_COLOR,
	drawPhoto,
	getCornerError,
	PAGE_CORNERS,
	PRINTED_PAGE,
} from "./drawPhoto";

const directory = createTemporaryDirectory();
const sidewaysPath = path.join(directory, "sideways page.jpg");
const deskPath = path.join(directory, "desk.png");
const corruptPath = path.join(directory, "corrupt.jpg");

let result: SpawnSyncReturns<string>;

beforeAll(async () => {
	await drawPhoto(DESK_COLOR, PRINTED_PAGE)
		.rotate(270)
		.withMetadata({ orientation: 6 })
		.toFile(sidewaysPath);
	await drawPhoto(DESK_COLOR).toFile(deskPath);
	await writeFile(corruptPath, "not an image");
	const files = [sidewaysPath, corruptPath, deskPath];
	result = spawnSync("npm", ["run", "-s", "detect", "--", ...files], { encoding: "utf8" });
});

afterAll(() => rm(directory, { recursive: true }));

describe("npm run detect", () => {
	it("prints corners in the pixels of the upright photo", () => {
		const [{ corners }] = JSON.parse(result.stdout);
		expect(getCornerError(createPolygon(...corners), PAGE_CORNERS)).toBeLessThan(2);
	});

	it("reports an unreadable file and still prints the others", () => {
		const { status, stdout, stderr } = result;
		expect(status).toBe(1);
		expect(stderr).toContain(corruptPath);
		expect(JSON.parse(stdout).slice(1)).toEqual([{ file: deskPath, corners: null }]);
	});
});
