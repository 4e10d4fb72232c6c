import { randomUUID } from "expo-crypto";
import { createMMKV } from "react-native-mmkv";
import { getRandomBytes, importAesKey } from "@/device/core/cryptography";
import type { CoreDevice, SecretStore } from "@/device/core/types";
import { waitForIdle } from "@/device/core/waitForIdle";
import { preloadAfterLaunch } from "../../preloadAfterLaunch";
import { databaseStorage, deleteAllDatabases } from "./databaseStorage";
import { FileImage } from "./FileImage";
import { fileSystem } from "./fileSystem";

const secretStore: SecretStore = {
	getSecret: async (key) => localStorage.getItem(`secret.${key}`),
	setSecret: async (key, value) => localStorage.setItem(`secret.${key}`, value),
	deleteSecret: async (key) => localStorage.removeItem(`secret.${key}`),
};

preloadAfterLaunch(() => import("@/services/library/recovery/salvageDocuments"));

export const coreDevice: CoreDevice = {
	fileSystem,
	databaseStorage,
	keyValueStore: createMMKV({ id: "settings" }),
	secretStore,
	FileImage,
	createUuid: randomUUID,
	getRandomBytes,
	importAesKey,
	waitForIdle,
};

export async function deleteAllStorage(): Promise<void> {
	await deleteAllDatabases();
	for (const path of ["data", "cache"]) await fileSystem.deleteDirectory(path);
	localStorage.clear();
}
