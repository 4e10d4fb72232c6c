import { useEffect, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { moveCorner } from "@/services/scan/cropOutline";
import { getRectangleCorners, type Point, type Quad } from "@/services/scan/geometry";
import { INVERSE_ROTATIONS, rotateQuad } from "@/services/scan/rotation";
import type { DraftPhoto } from "@/services/scan/types";
import { getPhotoLayout, type PhotoLayout } from "../components/crop/photoLayout";

/** The distance of one step, as a fraction of the photo's width or height. */
const STEP_FRACTION = 0.02;
/** Stands in for the analysis while the editor shows no outline. */
const PENDING_ANALYSIS = { width: 1, height: 1, corners: null };

/** The state that the parts of the crop editor share. Points are in pixels of the rotated photo. */
export interface Crop {
	photo: DraftPhoto;
	layout: PhotoLayout;
	/** A drag changes the outline on the UI thread, and calls `endDrag` afterwards. */
	quad: SharedValue<Quad>;
	draggedIndex: SharedValue<number | null>;
	selectedIndex: number | null;
	selectCorner(index: number | null): void;
	/** `direction` is a unit vector. */
	stepCorner(index: number, direction: Point): void;
	endDrag(quad: Quad): void;
	updateViewSize(event: LayoutChangeEvent): void;
}

function getOutline({ analysis, edit }: Pick<DraftPhoto, "analysis" | "edit">): Quad {
	const size = analysis ?? PENDING_ANALYSIS;
	return rotateQuad(edit.corners ?? getRectangleCorners(size), size, edit.rotation);
}

/** `onChange` receives corners in pixels of the unrotated photo. */
export function useCrop(photo: DraftPhoto, onChange: (corners: Quad) => void): Crop {
	const { analysis, edit } = photo;
	const [viewSize, updateViewSize] = useLayoutSize();
	const layout = getPhotoLayout(analysis ?? PENDING_ANALYSIS, edit.rotation, viewSize);
	const quad = useSharedValue(getOutline(photo));
	const draggedIndex = useSharedValue<number | null>(null);
	const [selectedIndex, selectCorner] = useState<number | null>(null);
	useEffect(() => quad.set(getOutline({ analysis, edit })), [quad, analysis, edit]);

	function changeOutline(outline: Quad): void {
		onChange(rotateQuad(outline, layout.photoSize, INVERSE_ROTATIONS[edit.rotation]));
	}

	function stepCorner(index: number, direction: Point): void {
		const outline = getOutline(photo);
		const target = {
			x: outline[index].x + direction.x * STEP_FRACTION * layout.photoSize.width,
			y: outline[index].y + direction.y * STEP_FRACTION * layout.photoSize.height,
		};
		changeOutline(moveCorner(outline, index, target, layout.bounds));
	}

	function endDrag(outline: Quad): void {
		selectCorner(null);
		changeOutline(outline);
	}

	return {
		photo,
		layout,
		quad,
		draggedIndex,
		selectedIndex,
		selectCorner,
		stepCorner,
		endDrag,
		updateViewSize,
	};
}
