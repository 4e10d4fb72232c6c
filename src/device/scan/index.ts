import { deleteAsync } from "expo-file-system/legacy";
import { Linking } from "react-native";
import { fileSystem } from "../core/fileSystem";
import { hasCameraPermission, requestCameraPermission } from "./cameraPermission";
import { systemScanner } from "./systemScanner";
import type { ScanDevice } from "./types";
import { Viewfinder } from "./Viewfinder";

export const scanDevice: ScanDevice = {
	loadSkia: () => import("@shopify/react-native-skia"),
	systemScanner,
	Viewfinder,
	hasCameraPermission,
	requestCameraPermission,
	openAppSettings: () => Linking.openSettings(),
	deleteCapturedFile: (uri) => deleteAsync(uri, { idempotent: true }),
	clearCameraCache: () => fileSystem.deleteDirectory("cache/Camera"),
};
