import { Camera } from "expo-camera";

export async function hasCameraPermission(): Promise<boolean> {
	return (await Camera.getCameraPermissionsAsync()).granted;
}

export async function requestCameraPermission(): Promise<boolean> {
	return (await Camera.requestCameraPermissionsAsync()).granted;
}
