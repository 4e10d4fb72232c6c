import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { getRectangleCorners, type Quad } from "@/services/scan/geometry";
import { useColors } from "@/theme/colorScheme";
import type { Crop } from "../../hooks/useCrop";
import { CornerHandle } from "./CornerHandle";
import { getViewPoint, type PhotoLayout } from "./photoLayout";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"] as const;

function getSvgPath(quad: Quad, layout: PhotoLayout): string {
	"worklet";
	const points = quad.map((corner) => getViewPoint(corner, layout));
	return `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}Z`;
}

export function CropOverlay({ crop }: { crop: Crop }): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const { layout, quad, draggedIndex, selectedIndex, selectCorner, stepCorner, endDrag } = crop;
	const photoCorners = getRectangleCorners(layout.photoSize);

	const outlinePath = useDerivedValue(() => getSvgPath(quad.get(), layout));
	const outlineProps = useAnimatedProps(() => ({ d: outlinePath.get() }));
	const shadeProps = useAnimatedProps(() => ({
		d: getSvgPath(photoCorners, layout) + outlinePath.get(),
	}));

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
					onPress={() => selectCorner(index === selectedIndex ? null : index)}
					onStep={(direction) => stepCorner(index, direction)}
					onDragEnd={endDrag}
				/>
			))}
		</>
	);
}

const styles = StyleSheet.create({
	outline: { position: "absolute", top: 0, left: 0 },
});
