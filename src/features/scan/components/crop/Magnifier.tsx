import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { RADIUS } from "@/theme/tokens";
import type { Crop } from "../../hooks/useCrop";
import { RotatedPhoto } from "./RotatedPhoto";

/** No higher than the header and the margin of the photo. */
const LENS_SIZE = { width: 144, height: 84 };
const MAGNIFICATION = 2.5;

/** Shows the photo around the dragged corner. It covers the header, never the photo. */
export function Magnifier({ crop }: { crop: Crop }): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	const { quad, draggedIndex } = crop;
	const scale = crop.layout.scale * MAGNIFICATION;

	const lensStyle = useAnimatedStyle(() => ({ opacity: draggedIndex.get() === null ? 0 : 1 }));
	const photoStyle = useAnimatedStyle(() => {
		const { x, y } = quad.get()[draggedIndex.get() ?? 0];
		return { transform: [{ translateX: -x * scale }, { translateY: -y * scale }] };
	});

	return (
		<Animated.View aria-hidden testID="magnifier" style={[styles.lens, lensStyle]}>
			<Animated.View style={[styles.photo, photoStyle]}>
				{scale > 0 && <RotatedPhoto crop={crop} scale={scale} origin={{ x: 0, y: 0 }} />}
			</Animated.View>
			<Plus size={44} strokeWidth={1.2} color={colors.link} style={styles.crosshair} />
		</Animated.View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	lens: {
		...LENS_SIZE,
		position: "absolute",
		top: 0,
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderWidth: 3,
		borderColor: colors.text,
		borderRadius: RADIUS.control,
		backgroundColor: colors.page,
		pointerEvents: "none",
	},
	photo: { position: "absolute", top: "50%", left: "50%" },
	crosshair: { position: "relative" },
}));
