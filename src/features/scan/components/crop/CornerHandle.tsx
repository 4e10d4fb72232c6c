import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Touchable } from "@/components/ui/Touchable";
import { moveCorner } from "@/services/scan/cropOutline";
import type { Point, Quad } from "@/services/scan/geometry";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, TOUCH_SIZE } from "@/theme/tokens";
import { DIRECTION_NAMES, DIRECTIONS, type Direction } from "./DirectionPad";
import { getViewPoint, type PhotoLayout } from "./photoLayout";

const MIN_DRAG_DISTANCE = 3;

interface CornerHandleProps {
	label: string;
	index: number;
	quad: SharedValue<Quad>;
	draggedIndex: SharedValue<number | null>;
	layout: PhotoLayout;
	isSelected: boolean;
	onPress(): void;
	/** Called by the actions of a screen reader. */
	onStep(direction: Point): void;
	onDragEnd(quad: Quad): void;
}

export function CornerHandle({
	label,
	index,
	quad,
	draggedIndex,
	layout,
	isSelected,
	onPress,
	onStep,
	onDragEnd,
}: CornerHandleProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const { scale, bounds } = layout;
	/** From the finger to the corner, in photo pixels. */
	const grabOffset = useSharedValue({ x: 0, y: 0 });
	const wasDragged = useSharedValue(false);

	const drag = Gesture.Pan()
		.minDistance(MIN_DRAG_DISTANCE)
		.onBegin(({ absoluteX, absoluteY }) => {
			const { x, y } = quad.get()[index];
			grabOffset.set({ x: x - absoluteX / scale, y: y - absoluteY / scale });
			wasDragged.set(false);
		})
		.onStart(() => {
			draggedIndex.set(index);
			wasDragged.set(true);
		})
		.onUpdate(({ absoluteX, absoluteY }) => {
			const { x, y } = grabOffset.get();
			const target = { x: x + absoluteX / scale, y: y + absoluteY / scale };
			quad.set(moveCorner(quad.get(), index, target, bounds));
		})
		.onEnd(() => {
			draggedIndex.set(null);
			scheduleOnRN(onDragEnd, quad.get());
		});

	const positionStyle = useAnimatedStyle(() => {
		const { x, y } = getViewPoint(quad.get()[index], layout);
		return { transform: [{ translateX: x }, { translateY: y }] };
	});

	return (
		<GestureDetector gesture={drag}>
			<Animated.View style={[styles.anchor, positionStyle]}>
				<Touchable
					isRepeatable
					aria-label={label}
					aria-expanded={isSelected}
					accessibilityActions={DIRECTION_NAMES.map((name) => ({
						name,
						label: t(`scan.directions.${name}`),
					}))}
					onAccessibilityAction={(event) =>
						onStep(DIRECTIONS[event.nativeEvent.actionName as Direction])
					}
					onPress={() => !wasDragged.get() && onPress()}
					style={styles.target}
				>
					<View style={[styles.knob, isSelected && styles.selectedKnob]} />
				</Touchable>
			</Animated.View>
		</GestureDetector>
	);
}

const useStyles = createThemedStyles((colors) => ({
	anchor: { position: "absolute", top: -TOUCH_SIZE / 2, left: -TOUCH_SIZE / 2 },
	target: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
	knob: {
		width: 26,
		height: 26,
		borderWidth: 4,
		borderColor: colors.primary,
		borderRadius: RADIUS.circle,
		backgroundColor: colors.text,
	},
	selectedKnob: { borderColor: colors.text, backgroundColor: colors.primary },
}));
