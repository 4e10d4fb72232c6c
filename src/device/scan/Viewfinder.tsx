import { CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { ViewfinderProps } from "./types";

const JPEG_QUALITY = 0.9;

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
			enableTorch={isTorchOn}
			onCameraReady={onReady}
			onMountError={onError}
			style={StyleSheet.absoluteFill}
		/>
	);
}
