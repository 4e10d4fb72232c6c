import type { ReactElement } from "react";
import type { ViewfinderProps } from "@/device/scan/types";
import { Viewfinder } from "@/device/scan/Viewfinder";

/** In a browser, expo-camera reports that it is ready before its video has a frame to capture. */
export function WebcamViewfinder({ onReady, ...props }: ViewfinderProps): ReactElement {
	return (
		<div onCanPlayThroughCapture={onReady}>
			<Viewfinder {...props} onReady={() => undefined} />
		</div>
	);
}
