import { randomUUID } from "expo-crypto";
import { createMMKV } from "react-native-mmkv";
import { getRandomBytes, importAesKey } from "./cryptography";
import { databaseStorage } from "./databaseStorage";
import { FileImage } from "./FileImage";
import { fileSystem } from "./fileSystem";
import { getAbsolutePath } from "./paths";
import { secretStore } from "./secretStore";
import type { CoreDevice } from "./types";
import { waitForIdle } from "./waitForIdle";

export const coreDevice: CoreDevice = {
	fileSystem,
	databaseStorage,
	keyValueStore: createMMKV({
		id: "settings",
		path: getAbsolutePath("data/settings"),
		recoveryStrategy: "recover-on-error",
	}),
	secretStore,
	FileImage,
	createUuid: randomUUID,
	getRandomBytes,
	importAesKey,
	waitForIdle,
};
