import { Camera } from "expo-camera";

export async function hasCameraPermission(): Promise<boolean> {
	return (await Camera.getCameraPermissionsAsync()).granted;
}

export async function requestCameraPermission(): Promise<boolean> {
	// A request reaches Android even when the permission is granted, and can pause the activity.
	return (await hasCameraPermission()) || (await Camera.requestCameraPermissionsAsync()).granted;
}
