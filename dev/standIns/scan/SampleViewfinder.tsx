import {
	type ReactElement,
	useEffect,
	useEffectEvent,
	useImperativeHandle,
	useRef,
	useState,
} from "react";
import type { ViewfinderProps } from "@/device/scan/types";
import { drawDeskScene, SCENE_SIZE } from "../../papers/drawDeskScene";

// Tests set it, because a page takes time in proportion to its pixels.
const PHOTO_SCALE = Number(localStorage.getItem("samplePhotoScale") ?? 1);

// Outlives the component, so that a page added later shows another paper.
let photoCount = 0;

export function resetSamplePapers(): void {
	photoCount = 0;
}

/** A camera that points at a desk. Each photo puts the next sample paper on it. */
export function SampleViewfinder({ ref, isTorchOn, onReady }: ViewfinderProps): ReactElement {
	const canvas = useRef<HTMLCanvasElement>(null);
	const [sceneIndex, setSceneIndex] = useState(photoCount);
	const reportReady = useEffectEvent(onReady);

	useEffect(() => {
		const context = canvas.current?.getContext("2d");
		if (context) drawDeskScene(context, sceneIndex, isTorchOn);
		reportReady();
	}, [sceneIndex, isTorchOn]);

	useImperativeHandle(ref, () => ({
		async takePhoto() {
			const blob = await new Promise<Blob | null>((resolve) =>
				canvas.current?.toBlob(resolve, "image/jpeg", 0.9),
			);
			if (!blob) throw new Error("Cannot encode the viewfinder canvas");
			setSceneIndex(++photoCount);
			return URL.createObjectURL(blob);
		},
	}));

	return (
		<canvas
			ref={canvas}
			width={SCENE_SIZE.width * PHOTO_SCALE}
			height={SCENE_SIZE.height * PHOTO_SCALE}
			style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
		/>
	);
}
