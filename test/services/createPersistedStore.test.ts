import { expect, test } from "vitest";
import { createPersistedStore } from "@/services/createPersistedStore";
import { createTestDevice } from "./testContext";

const renameSize = ({ size }) => ({ sizeKilobytes: size });
const convertToBytes = ({ sizeKilobytes }) => ({ sizeBytes: sizeKilobytes * 1000 });

function storeState(state, migrations = []) {
	const { keyValueStore } = createTestDevice();
	createPersistedStore(keyValueStore, "sample", {}, migrations).setState(state);
	return keyValueStore;
}

function loadLatestVersion(keyValueStore) {
	return createPersistedStore(keyValueStore, "sample", { sizeBytes: 0 }, [
		renameSize,
		convertToBytes,
	]).getState();
}

test("a stored state passes through each later migration in order", () => {
	expect(loadLatestVersion(storeState({ size: 2 }))).toEqual({ sizeBytes: 2000 });
});

test("a stored state skips the migrations of earlier versions", () => {
	expect(loadLatestVersion(storeState({ sizeKilobytes: 3 }, [renameSize]))).toEqual({
		sizeBytes: 3000,
	});
});

test("a migrated state is not migrated again", () => {
	const keyValueStore = storeState({ size: 2 });
	loadLatestVersion(keyValueStore);
	expect(loadLatestVersion(keyValueStore)).toEqual({ sizeBytes: 2000 });
});

test("the version of one store does not affect another", () => {
	const keyValueStore = storeState({ size: 2 });
	createPersistedStore(keyValueStore, "other", {}, [renameSize]).setState({ sizeKilobytes: 1 });
	expect(createPersistedStore(keyValueStore, "sample", { size: 0 }).getState()).toEqual({
		size: 2,
	});
});

test("a new field takes its initial value", () => {
	const store = createPersistedStore(storeState({ size: 2 }), "sample", { size: 0, unit: "kB" });
	expect(store.getState()).toEqual({ size: 2, unit: "kB" });
});
