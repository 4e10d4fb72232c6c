import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useServices } from "@/hooks/useServices";
import type { Quad } from "@/services/scan/geometry";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";
import type { PhotoLayout } from "./photoLayout";

const DIAMETER = 112;
const BORDER_WIDTH = 3;
const INNER_RADIUS = DIAMETER / 2 - BORDER_WIDTH;
const MAGNIFICATION = 2.5;

interface MagnifierProps {
	photoPath: string;
	layout: PhotoLayout;
	quad: SharedValue<Quad>;
	draggedIndex: SharedValue<number | null>;
}

/** Shows the photo around the dragged corner, on the side that the finger does not cover. */
export function Magnifier({ photoPath, layout, quad, draggedIndex }: MagnifierProps): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	const { FileImage } = useServices().device;
	const { photoSize, viewSize } = layout;
	const scale = layout.scale * MAGNIFICATION;
	const rightOffset = viewSize.width - DIAMETER - 2 * SPACING.sm;

	const lensStyle = useAnimatedStyle(() => {
		const { x } = quad.get()[draggedIndex.get() ?? 0];
		return {
			opacity: draggedIndex.get() === null ? 0 : 1,
			transform: [{ translateX: x < photoSize.width / 2 ? rightOffset : 0 }],
		};
	});
	const photoStyle = useAnimatedStyle(() => {
		const { x, y } = quad.get()[draggedIndex.get() ?? 0];
		return { transform: [{ translateX: -x * scale }, { translateY: -y * scale }] };
	});

	return (
		<Animated.View aria-hidden testID="magnifier" style={[styles.lens, lensStyle]}>
			<Animated.View style={[styles.photo, photoStyle]}>
				<FileImage
					path={photoPath}
					cachePolicy="none"
					style={{ width: photoSize.width * scale, height: photoSize.height * scale }}
				/>
			</Animated.View>
			<Plus size={44} strokeWidth={1.2} color={colors.link} style={styles.crosshair} />
		</Animated.View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	lens: {
		position: "absolute",
		top: SPACING.sm,
		left: SPACING.sm,
		width: DIAMETER,
		height: DIAMETER,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderWidth: BORDER_WIDTH,
		borderColor: colors.text,
		borderRadius: DIAMETER / 2,
		backgroundColor: colors.page,
		pointerEvents: "none",
	},
	photo: { position: "absolute", top: INNER_RADIUS, left: INNER_RADIUS },
	crosshair: { position: "relative" },
}));
