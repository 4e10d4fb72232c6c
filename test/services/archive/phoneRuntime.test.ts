import { readFileSync } from "node:fs";
import { createContext, runInContext } from "node:vm";
import { buildSync } from "esbuild";
import { beforeAll, expect, test } from "vitest";
import { MEGABYTE } from "@/utils/limits";
import { addDocument } from "../../support/library";
import { openTestContext } from "../testContext";
import {
	ARCHIVE_PATH,
	compressWithJszip,
	loadWithJszip,
	overrideFileSystem,
	readVerifiedTables,
	storeArchive,
	type TestContext,
} from "./support";

// The polyfills that React Native and Expo install, from their own sources.
const POLYFILL_SOURCE = `
	import { AbortController, AbortSignal } from "abort-controller/dist/abort-controller";
	import { DOMException } from "expo/src/winter/DOMException";
	import { TextDecoder } from "expo/src/winter/TextDecoder";
	Object.assign(globalThis, { AbortController, AbortSignal, DOMException, TextDecoder });
	for (const name of ["WebAssembly", "SharedArrayBuffer", "Atomics", "Intl"]) delete globalThis[name];
`;

/** A realm with the ECMAScript built-ins and no Blob, CompressionStream, Worker, Buffer or crypto. */
const realm = createContext({ setTimeout, clearTimeout, performance });

function evaluateModule(contents: string) {
	const stdin = { contents, resolveDir: process.cwd() };
	const { outputFiles } = buildSync({ stdin, bundle: true, write: false, logLevel: "error" });
	runInContext(outputFiles[0].text, realm);
}

function copyToRealm(bytes: Uint8Array) {
	return new (runInContext("Uint8Array", realm))(bytes);
}

function connectToRealm(context: TestContext) {
	return overrideFileSystem(context, {
		readRange: (...range) => context.device.fileSystem.readRange(...range).then(copyToRealm),
	});
}

async function writeInRealm() {
	const source = await openTestContext();
	await addDocument(source, "Reçu 🧾", { pageCount: 2 });
	await addDocument(source, "Thesis", { pageBytes: 1.5 * MEGABYTE });
	await realm.archive.writeArchive(connectToRealm(source), ARCHIVE_PATH);
	const bytes = await source.device.fileSystem.readFile(ARCHIVE_PATH);
	return { bytes, tables: await readVerifiedTables(source) };
}

async function restoreInRealm(bytes: Uint8Array, signal?: AbortSignal) {
	const target = await openTestContext();
	await storeArchive(target, bytes);
	await realm.archive.restoreArchive(connectToRealm(target), ARCHIVE_PATH, { signal });
	return readVerifiedTables(target);
}

beforeAll(() => {
	// Hermes implements TextEncoder natively.
	realm.TextEncoder = class {
		encode = (text: string) => copyToRealm(Buffer.from(text));
	};
	runInContext(readFileSync("node_modules/expo/virtual/streams.js", "utf8"), realm);
	evaluateModule(POLYFILL_SOURCE);
	evaluateModule('globalThis.archive = require("./src/services/backup/archive");');
});

test("writes and restores a stored archive with the globals of a phone", async () => {
	const { bytes, tables } = await writeInRealm();
	expect(await restoreInRealm(bytes)).toEqual(tables);
});

test("restores a deflated archive with the globals of a phone", async () => {
	const { bytes, tables } = await writeInRealm();
	const { zip } = await loadWithJszip(bytes);
	expect(await restoreInRealm(await compressWithJszip(zip))).toEqual(tables);
});

test("stops for the AbortSignal of React Native", async () => {
	const { bytes } = await writeInRealm();
	const controller = new realm.AbortController();
	controller.abort();
	await expect(restoreInRealm(bytes, controller.signal)).rejects.toMatchObject({
		code: "archive.errors.cancelled",
	});
});
