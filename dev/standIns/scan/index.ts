import { CameraView } from "expo-camera";
import { createElement } from "react";
import { hasCameraPermission, requestCameraPermission } from "@/device/scan/cameraPermission";
import type { ScanDevice } from "@/device/scan/types";
import { showToast } from "@/utils/toastStore";
import { preloadAfterLaunch } from "../../preloadAfterLaunch";
import { readUrlOptions } from "../../urlOptions";
import { loadSkia } from "./loadSkia";
import { SampleViewfinder } from "./SampleViewfinder";
import { WebcamViewfinder } from "./WebcamViewfinder";

// Set by the permission check, which precedes the first render of `Viewfinder`.
let usesWebcam = false;

async function checkPermission(checkWebcamPermission: () => Promise<boolean>): Promise<boolean> {
	const { camera } = readUrlOptions();
	if (camera === "denied") return false;
	usesWebcam = camera !== "samples" && (await CameraView.isAvailableAsync());
	return usesWebcam ? checkWebcamPermission() : true;
}

preloadAfterLaunch(loadSkia);

export const scanDevice: ScanDevice = {
	loadSkia,
	systemScanner: null,
	Viewfinder: (props) => createElement(usesWebcam ? WebcamViewfinder : SampleViewfinder, props),
	hasCameraPermission: () => checkPermission(hasCameraPermission),
	requestCameraPermission: () => checkPermission(requestCameraPermission),
	// A page cannot open the settings of its browser.
	openAppSettings: async () =>
		showToast("Allow the camera in the browser’s site settings.", "error"),
	deleteCapturedFile: async (uri) => URL.revokeObjectURL(uri),
	// A browser's camera writes no files.
	clearCameraCache: () => Promise.resolve(),
};
