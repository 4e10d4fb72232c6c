import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Crop } from "../../hooks/useCrop";
import { CropOverlay } from "./CropOverlay";
import { getViewPoint } from "./photoLayout";
import { RotatedPhoto } from "./RotatedPhoto";

/** An analysed photo in the rotation of its page, with the outline of that page. */
export function CropEditor({ crop }: { crop: Crop }): ReactElement {
	const { layout, updateViewSize } = crop;
	return (
		<View testID="cropEditor" onLayout={updateViewSize} style={styles.frame}>
			{layout.scale > 0 && (
				<>
					<RotatedPhoto
						crop={crop}
						scale={layout.scale}
						origin={getViewPoint({ x: 0, y: 0 }, layout)}
					/>
					<CropOverlay crop={crop} />
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1 },
});
