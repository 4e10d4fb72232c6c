import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDevice } from "@/hooks/useDevice";

/** Requests the permission on mount. Returns null until the user has answered. */
export function useCameraPermission(): boolean | null {
	const { requestCameraPermission, hasCameraPermission } = useDevice();
	const [isGranted, setIsGranted] = useState<boolean | null>(null);

	useEffect(() => {
		requestCameraPermission().then(setIsGranted, () => setIsGranted(false));
	}, [requestCameraPermission]);

	// The user may grant the permission in the system settings and come back.
	useEffect(() => {
		if (isGranted !== false) return;
		const subscription = AppState.addEventListener("change", (state) => {
			if (state === "active") void hasCameraPermission().then(setIsGranted);
		});
		return () => subscription.remove();
	}, [isGranted, hasCameraPermission]);

	return isGranted;
}
