import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useDevice } from "@/hooks/useDevice";
import type { Point } from "@/services/scan/geometry";
import { rotateSize } from "@/services/scan/rotation";
import type { Crop } from "../../hooks/useCrop";

interface RotatedPhotoProps {
	crop: Crop;
	/** View points per photo pixel. */
	scale: number;
	/** The position in the parent of the top left corner after the rotation. */
	origin: Point;
}

export function RotatedPhoto({
	crop: { photo, layout },
	scale,
	origin,
}: RotatedPhotoProps): ReactElement {
	const { FileImage } = useDevice();
	const { rotation } = photo.edit;
	const size = { width: layout.photoSize.width * scale, height: layout.photoSize.height * scale };
	const unrotatedSize = rotateSize(size, rotation);
	const style: ViewStyle = {
		...unrotatedSize,
		position: "absolute",
		left: origin.x + (size.width - unrotatedSize.width) / 2,
		top: origin.y + (size.height - unrotatedSize.height) / 2,
		transform: [{ rotate: `${rotation}deg` }],
	};
	return (
		<View style={style}>
			<FileImage path={photo.photoPath} cachePolicy="none" style={StyleSheet.absoluteFill} />
		</View>
	);
}
