import type * as ReactNativeSkia from "@shopify/react-native-skia";
import type { ComponentType, Ref } from "react";

export type SkiaModule = typeof ReactNativeSkia;

/** The platform's document scanner: VisionKit on iOS, ML Kit on Android. */
export interface SystemScanner {
	/**
	 * Resolves to the URIs of the cropped pages, or to an empty array when the user cancels. The
	 * promise may never settle. iOS ignores `maxPageCount`; null is no limit.
	 */
	scanPages(maxPageCount: number | null): Promise<string[]>;
	/** Returns the URIs of the scanned pages that have not been deleted, oldest first. */
	listOutputFiles(): Promise<string[]>;
}

export interface ViewfinderHandle {
	/** Resolves to the URI of a temporary image file. */
	takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
	ref: Ref<ViewfinderHandle>;
	isTorchOn: boolean;
	/** Called when `takePhoto` may be called. */
	onReady(): void;
	/** Called when the camera does not start. */
	onError(): void;
}

export interface ScanDevice {
	loadSkia(): Promise<SkiaModule>;
	/** Null when the device has none. */
	systemScanner: SystemScanner | null;
	/** The live image of the back camera. It fills its parent. */
	Viewfinder: ComponentType<ViewfinderProps>;
	/** Never shows a prompt. */
	hasCameraPermission(): Promise<boolean>;
	/** Shows a prompt only when the permission is missing. */
	requestCameraPermission(): Promise<boolean>;
	openAppSettings(): Promise<void>;
	/** Deletes a file that `Viewfinder` or `systemScanner` returned. */
	deleteCapturedFile(uri: string): Promise<void>;
	/** Deletes all files that `Viewfinder` returned. */
	clearCameraCache(): Promise<void>;
}
