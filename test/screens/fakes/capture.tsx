// The native modules of expo-camera and react-native-document-scanner-plugin.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { useEffect, useImperativeHandle, useRef } from "react";
import { createImage } from "../../support/generatedFiles";
import {
	createPhoneState,
	DIRECTORIES,
	defineAsync,
	defineSystemScreen,
	IS_IOS,
	writeOutputFile,
} from "./phone";

export const capture = createPhoneState(() => ({
	isPermissionGranted: true,
	isScannerAvailable: true,
	/** The number of pages that the user scans with the system scanner. 0 cancels it. */
	scannedPageCount: 1,
	permissionRequestCount: 0,
}));

const getPermission = defineAsync(() => ({ granted: capture.isPermissionGranted }));

export const ExpoCamera = {
	getCameraPermissionsAsync: getPermission,
	requestCameraPermissionsAsync() {
		capture.permissionRequestCount++;
		return getPermission();
	},
};

export function CameraView({ ref, onCameraReady, responsiveOrientationWhenOrientationLocked }) {
	const isReady = useRef(false);
	useImperativeHandle(ref, () => ({
		takePicture: defineAsync(async () => {
			assert(isReady.current, "Camera is not ready yet");
			assert(
				!IS_IOS || responsiveOrientationWhenOrientationLocked,
				"A phone that lies flat is taken for portrait",
			);
			// iOS refuses a second photo while it takes one.
			isReady.current = false;
			const bytes = await createImage("jpeg", { width: 400, height: 300, orientation: 6 });
			isReady.current = true;
			return { uri: writeOutputFile(DIRECTORIES.cache, `Camera/${randomUUID()}.jpg`, bytes) };
		}),
	}));
	useEffect(() => {
		assert(capture.isPermissionGranted, "The camera was opened without permission");
		const timer = setTimeout(() => {
			isReady.current = true;
			onCameraReady();
		});
		return () => clearTimeout(timer);
	}, [onCameraReady]);
	return null;
}

export async function writeScannedPage() {
	const name = `${randomUUID()}.jpg`;
	const bytes = await createImage();
	return IS_IOS
		? writeOutputFile(DIRECTORIES.document, `DOCUMENT_SCAN_${name}`, bytes)
		: writeOutputFile(DIRECTORIES.cache, `mlkit_docscan_ui_client/${name}`, bytes);
}

export const DocumentScanner = {
	scanDocument: defineSystemScreen(async ({ maxNumDocuments = Number.POSITIVE_INFINITY }) => {
		assert(maxNumDocuments >= 1, "maxNumDocuments must be positive");
		const { isScannerAvailable, scannedPageCount } = capture;
		if (!isScannerAvailable) throw new Error("document scan error");
		if (scannedPageCount === 0) return { status: "cancel" };
		const length = IS_IOS ? scannedPageCount : Math.min(scannedPageCount, maxNumDocuments);
		const scannedImages = await Promise.all(Array.from({ length }, writeScannedPage));
		return { status: "success", scannedImages };
	}),
};
