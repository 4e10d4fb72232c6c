import { CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import type { ViewfinderProps } from "./types";

const JPEG_QUALITY = 0.9;
// Android defaults to the largest size, which may be 50 MP, and takes the closest size below this
// one. iOS accepts only the names of its presets.
const PICTURE_SIZE = Platform.OS === "android" ? "4096x3072" : undefined;

export function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
	const camera = useRef<CameraView>(null);

	useImperativeHandle(ref, () => ({
		async takePhoto() {
			if (!camera.current) throw new Error("CameraView is not mounted");
			const options = { quality: JPEG_QUALITY, shutterSound: false };
			return (await camera.current.takePictureAsync(options)).uri;
		},
	}));

	return (
		<CameraView
			ref={camera}
			facing="back"
			pictureSize={PICTURE_SIZE}
			// Without this, iOS takes a phone that lies flat for portrait.
			responsiveOrientationWhenOrientationLocked
			enableTorch={isTorchOn}
			onCameraReady={onReady}
			onMountError={onError}
			style={StyleSheet.absoluteFill}
		/>
	);
}
