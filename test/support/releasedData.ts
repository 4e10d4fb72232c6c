import { cpSync, readFileSync } from "node:fs";
import type { SecretKey } from "@/device/core/types";
import type { NodeCoreDevice } from "./devices/core";

// Release 1.0.0 wrote these fixtures. Never regenerate them: each later release must open them.
export const PHONE_FIXTURE = "test/fixtures/phone-1.0.0";
export const SERVER_FIXTURE = "test/fixtures/server-1.0.0";

export function readJson(path: string) {
	return JSON.parse(readFileSync(path, "utf8"));
}

/** The rows of `PHONE_FIXTURE`, as release 1.0.0 read them. */
export const RELEASED_TABLES = readJson(`${PHONE_FIXTURE}/expectedTables.json`);

/** Gives `device` the files, settings and secrets of a fixture. */
export async function loadPhoneFixture<Device extends NodeCoreDevice>(
	device: Device,
	directory = PHONE_FIXTURE,
) {
	cpSync(`${directory}/data`, `${device.rootDirectory}/data`, { recursive: true });
	const { keyValues, secrets } = readJson(`${directory}/stores.json`);
	for (const key of Object.keys(keyValues)) device.keyValueStore.set(key, keyValues[key]);
	for (const key of Object.keys(secrets))
		await device.secretStore.setSecret(key as SecretKey, secrets[key]);
	return device;
}
