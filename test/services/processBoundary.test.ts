import { setImmediate } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { ProcessBoundary } from "../../dev/ProcessBoundary";

function createKillableFileSystem(writeFile) {
	const boundary = new ProcessBoundary();
	return { boundary, ...boundary.wrapAdapters({ fileSystem: { writeFile } }) };
}

test("a killed app cannot call the device", async () => {
	const writeFile = vi.fn();
	const { boundary, fileSystem } = createKillableFileSystem(writeFile);
	await boundary.kill();
	void fileSystem.writeFile();
	expect(writeFile).not.toHaveBeenCalled();
});

test("a kill waits for a running call", async () => {
	const onWritten = vi.fn();
	const { boundary, fileSystem } = createKillableFileSystem(() => setImmediate().then(onWritten));
	void fileSystem.writeFile();
	await boundary.kill();
	expect(onWritten).toHaveBeenCalled();
});

test("a killed app does not receive the result of a running call", async () => {
	const onSettled = vi.fn();
	const { boundary, fileSystem } = createKillableFileSystem(() => setImmediate());
	void fileSystem.writeFile().finally(onSettled);
	await boundary.kill();
	await setImmediate();
	expect(onSettled).not.toHaveBeenCalled();
});
