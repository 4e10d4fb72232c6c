import { describe, expect, test } from "vitest";
import { BackupEncryption } from "@/services/backup/encryption/BackupEncryption";
import { createRecoveryKey, parseRecoveryKey } from "@/services/backup/encryption/recoveryKey";
import { createTestDevice } from "../testContext";

const KEY = createRecoveryKey(
	new Uint8Array(Buffer.from("7fcf00112233445566778899aabbccdd", "hex")),
);

describe("the text of a key", () => {
	test("has eight groups of four characters, and never changes", () => {
		expect(KEY).toMatchObject({
			text: "0L8S-QYFZ-XDZ9-2ENH-3ZV6-4W7V-M54Y-P9HQ",
			id: "42e65a0538108071",
		});
	});

	test.each([
		["lower case", KEY.text.toLowerCase()],
		["no dashes", KEY.text.replaceAll("-", "")],
		["spaces and line breaks", ` ${KEY.text.replaceAll("-", " \n")}\t`],
		["typographic dashes", KEY.text.replaceAll("-", "\u2013")],
		["O, 1 and B for 0, L and 8", KEY.text.replace("0", "O").replace("L", "1").replace("8", "B")],
	])("is accepted with %s", (_title, text) => {
		expect(parseRecoveryKey(text)).toEqual(KEY);
	});

	test("is refused with any one character wrong", () => {
		const characters = [...KEY.text.replaceAll("-", "")];
		for (const [index, character] of characters.entries()) {
			const text = characters.with(index, character === "Q" ? "P" : "Q").join("");
			expect(() => parseRecoveryKey(text)).toThrow("invalid checksum");
		}
	});

	test.each(["", "1234", KEY.text.slice(0, -1), "Q".repeat(500)])(
		"is refused at another length (%#)",
		(text) => {
			expect(() => parseRecoveryKey(text)).toThrow("invalid checksum");
		},
	);
});

describe("the keys of a phone", () => {
	async function setUpEnabled() {
		const device = createTestDevice();
		const encryption = new BackupEncryption(device);
		await encryption.enableEncryption(KEY);
		return { device, encryption };
	}

	test("a generated key has no effect until it is enabled", async () => {
		const encryption = new BackupEncryption(createTestDevice());
		expect(encryption.generateKey().bytes).toHaveLength(16);
		expect(await encryption.getCurrentKey()).toBeNull();
	});

	test("the key of another backup is refused as wrong", async () => {
		const encryption = new BackupEncryption(createTestDevice());
		await expect(encryption.acceptKey(encryption.generateKey().text, KEY.id)).rejects.toMatchObject(
			{ code: "archive.errors.keyWrong" },
		);
		expect(await encryption.listKeys()).toEqual([]);
	});

	test("a new phone goes on encrypting with the key that it accepted", async () => {
		const encryption = new BackupEncryption(createTestDevice());
		await encryption.acceptKey(KEY.text, KEY.id);
		expect(await encryption.getCurrentKey()).toEqual(KEY);
	});

	test("an accepted key does not replace the current one", async () => {
		const { encryption } = await setUpEnabled();
		const { text, id } = encryption.generateKey();
		await encryption.acceptKey(text, id);
		expect(await encryption.getCurrentKey()).toEqual(KEY);
	});

	test("turning encryption off keeps the key for earlier backups", async () => {
		const { encryption } = await setUpEnabled();
		await encryption.disableEncryption();
		expect(await encryption.getCurrentKey()).toBeNull();
		expect(await encryption.listKeys()).toEqual([KEY]);
	});

	test("a loss of the settings leaves encryption on", async () => {
		const { device } = await setUpEnabled();
		for (const key of device.keyValueStore.getAllKeys()) device.keyValueStore.remove(key);
		expect(await new BackupEncryption(device).getCurrentKey()).toEqual(KEY);
	});

	test("a loss of the key store stops backups instead of making them plain", async () => {
		const { device } = await setUpEnabled();
		await device.secretStore.deleteSecret("recoveryKeys");
		await expect(new BackupEncryption(device).getCurrentKey()).rejects.toMatchObject({
			code: "archive.errors.keyLost",
		});
	});
});
