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
	const getRandomBytes = (byteCount) => copyToRealm(context.device.getRandomBytes(byteCount));
	async function importAesKey(keyBytes) {
		const key = await context.device.importAesKey(keyBytes);
		return {
			encrypt: (nonce, plaintext) => key.encrypt(nonce, plaintext).then(copyToRealm),
			decrypt: (nonce, ciphertext) => key.decrypt(nonce, ciphertext).then(copyToRealm),
		};
	}
	return overrideFileSystem(
		{ ...context, device: { ...context.device, importAesKey, getRandomBytes } },
		{
			readRange: (...range) => context.device.fileSystem.readRange(...range).then(copyToRealm),
		},
	);
}

async function writeInRealm(options = {}) {
	const source = await openTestContext();
	await addDocument(source, "Reçu 🧾", { pageCount: 2 });
	await addDocument(source, "Thesis", { pageBytes: 1.5 * MEGABYTE });
	await realm.archive.writeArchive(connectToRealm(source), ARCHIVE_PATH, options);
	const bytes = await source.device.fileSystem.readFile(ARCHIVE_PATH);
	return { bytes, tables: await readVerifiedTables(source) };
}

async function restoreInRealm(bytes: Uint8Array, options = {}) {
	const target = await openTestContext();
	await storeArchive(target, bytes);
	await realm.archive.restoreArchive(connectToRealm(target), ARCHIVE_PATH, options);
	return readVerifiedTables(target);
}

beforeAll(() => {
	// Hermes implements TextEncoder natively.
	realm.TextEncoder = class {
		encode = (text: string) => copyToRealm(Buffer.from(text));
	};
	runInContext(readFileSync("node_modules/expo/virtual/streams.js", "utf8"), realm);
	evaluateModule(POLYFILL_SOURCE);
	evaluateModule(`globalThis.archive = {
		...require("./src/services/backup/archive"),
		...require("./src/services/backup/encryption/recoveryKey"),
		...require("./test/support/archives"),
	};`);
});

test("writes and restores a stored archive with the globals of a phone", async () => {
	const { bytes, tables } = await writeInRealm();
	expect(await restoreInRealm(bytes)).toEqual(tables);
});

test("writes and restores an encrypted archive with the globals of a phone", async () => {
	const { text } = realm.archive.createRecoveryKey(copyToRealm(new Uint8Array(16)));
	const recoveryKey = realm.archive.parseRecoveryKey(text);
	const { bytes, tables } = await writeInRealm({ recoveryKey });
	expect(await restoreInRealm(bytes, { recoveryKeys: [recoveryKey] })).toEqual(tables);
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
	await expect(restoreInRealm(bytes, { signal: controller.signal })).rejects.toMatchObject({
		code: "archive.errors.cancelled",
	});
});
