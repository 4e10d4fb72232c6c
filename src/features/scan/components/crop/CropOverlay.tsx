import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, {
	useAnimatedProps,
	useDerivedValue,
	useSharedValue,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { moveCorner } from "@/services/scan/cropOutline";
import { getRectangleCorners, type Quad } from "@/services/scan/geometry";
import { useColors } from "@/theme/colorScheme";
import { CornerHandle } from "./CornerHandle";
import { DIRECTIONS, type Direction, DirectionPad } from "./DirectionPad";
import { Magnifier } from "./Magnifier";
import { getViewPoint, type PhotoLayout } from "./photoLayout";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"] as const;
/** The distance of one step, as a fraction of the photo's width or height. */
const STEP_FRACTION = 0.02;

interface CropOverlayProps {
	photoPath: string;
	layout: PhotoLayout;
	/** In photo pixels. Null selects the whole photo. */
	corners: Quad | null;
	onChange(corners: Quad): void;
}

function getSvgPath(quad: Quad, layout: PhotoLayout): string {
	"worklet";
	const points = quad.map((corner) => getViewPoint(corner, layout));
	return `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}Z`;
}

export function CropOverlay({
	photoPath,
	layout,
	corners,
	onChange,
}: CropOverlayProps): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const { photoSize } = layout;
	const photoCorners = getRectangleCorners(photoSize);
	// A drag changes `quad` on the UI thread, and calls `onChange` when it ends.
	const quad = useSharedValue(corners ?? photoCorners);
	const draggedIndex = useSharedValue<number | null>(null);
	const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
	useEffect(() => quad.set(corners ?? getRectangleCorners(photoSize)), [quad, corners, photoSize]);

	const outlinePath = useDerivedValue(() => getSvgPath(quad.get(), layout));
	const outlineProps = useAnimatedProps(() => ({ d: outlinePath.get() }));
	const shadeProps = useAnimatedProps(() => ({
		d: getSvgPath(photoCorners, layout) + outlinePath.get(),
	}));

	function stepCorner(cornerIndex: number, direction: Direction): void {
		const currentQuad = corners ?? photoCorners;
		const { x, y } = DIRECTIONS[direction];
		const target = {
			x: currentQuad[cornerIndex].x + x * STEP_FRACTION * photoSize.width,
			y: currentQuad[cornerIndex].y + y * STEP_FRACTION * photoSize.height,
		};
		onChange(moveCorner(currentQuad, cornerIndex, target, photoSize));
	}

	function endDrag(draggedQuad: Quad): void {
		setSelectedIndex(null);
		onChange(draggedQuad);
	}

	return (
		<>
			<Svg aria-hidden {...layout.viewSize} style={styles.outline}>
				<AnimatedPath
					animatedProps={shadeProps}
					fill={colors.scrim}
					fillRule="evenodd"
					opacity={0.7}
				/>
				<AnimatedPath
					animatedProps={outlineProps}
					fill="none"
					stroke={colors.link}
					strokeWidth={2}
				/>
			</Svg>
			{CORNER_NAMES.map((name, index) => (
				<CornerHandle
					key={name}
					label={t(`scan.corners.${name}`)}
					index={index}
					quad={quad}
					draggedIndex={draggedIndex}
					layout={layout}
					isSelected={index === selectedIndex}
					onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
					onStep={(direction) => stepCorner(index, direction)}
					onDragEnd={endDrag}
				/>
			))}
			{selectedIndex !== null && (
				<DirectionPad onStep={(direction) => stepCorner(selectedIndex, direction)} />
			)}
			<Magnifier photoPath={photoPath} layout={layout} quad={quad} draggedIndex={draggedIndex} />
		</>
	);
}

const styles = StyleSheet.create({
	outline: { position: "absolute", top: 0, left: 0 },
});
