import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, type ReactNode, useEffect, useId } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import Animated, {
	clamp,
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore, useStore } from "zustand";
import { ToolbarButton } from "@/components/ui/Toolbar";
import { createThemedStyles } from "@/theme/colorScheme";

const ACTIONS_WIDTH = 168;
const ACTIVATION_DISTANCE = 10;
// A release is projected this far along its velocity, so that a short flick opens the row.
const PROJECTION_SECONDS = 0.1;
const ANIMATION = { duration: 160 };

// At most one row shows its actions.
const swipeStore = createStore<{ rowId: string | null }>(() => ({ rowId: null }));

function setRowSwiped(rowId: string, isSwiped: boolean): void {
	if (isSwiped) swipeStore.setState({ rowId });
	else if (swipeStore.getState().rowId === rowId) swipeStore.setState({ rowId: null });
}

function createSwipeGesture(rowId: string, offset: SharedValue<number>): PanGesture {
	return Gesture.Pan()
		.activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.onStart(() => scheduleOnRN(setRowSwiped, rowId, true))
		.onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -ACTIONS_WIDTH, 0)))
		.onEnd(({ velocityX }) => {
			const isOpen = offset.get() + velocityX * PROJECTION_SECONDS < -ACTIONS_WIDTH / 2;
			offset.set(
				withTiming(isOpen ? -ACTIONS_WIDTH : 0, ANIMATION, (hasFinished) => {
					if (hasFinished && !isOpen) scheduleOnRN(setRowSwiped, rowId, false);
				}),
			);
		});
}

interface SwipeActionsProps {
	/** The row closes when the list recycles it for another item. */
	itemId: string;
	isEnabled: boolean;
	onRename(): void;
	onDelete(): void;
	children(isSwiped: boolean): ReactNode;
}

function ActionButtons({
	rowId,
	onRename,
	onDelete,
}: Pick<SwipeActionsProps, "onRename" | "onDelete"> & { rowId: string }): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();

	function runAction(action: () => void): void {
		setRowSwiped(rowId, false);
		action();
	}

	return (
		<View style={styles.actions}>
			<ToolbarButton
				label={t("common.rename")}
				Icon={Pencil}
				onPress={() => runAction(onRename)}
				style={styles.rename}
			/>
			<ToolbarButton
				label={t("common.delete")}
				Icon={Trash}
				tone="onFill"
				onPress={() => runAction(onDelete)}
				style={styles.delete}
			/>
		</View>
	);
}

/**
 * Reveals Rename and Delete on a left swipe. It needs one gesture and one animated style for each
 * row; ReanimatedSwipeable needs several of each, which slows down opening a list.
 */
export function SwipeActions({
	itemId,
	isEnabled,
	onRename,
	onDelete,
	children,
}: SwipeActionsProps): ReactElement {
	const styles = useStyles();
	const rowId = useId();
	const isSwiped = useStore(swipeStore, (state) => state.rowId === rowId);
	const offset = useSharedValue(0);
	const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
	const gesture = createSwipeGesture(rowId, offset).enabled(isEnabled);

	useEffect(() => {
		if (isSwiped) return () => offset.set(withTiming(0, ANIMATION));
	}, [isSwiped, offset]);

	// biome-ignore lint/correctness/useExhaustiveDependencies: A change of either prop closes the row.
	useEffect(() => () => setRowSwiped(rowId, false), [rowId, itemId, isEnabled]);

	return (
		<View>
			{isSwiped && <ActionButtons rowId={rowId} onRename={onRename} onDelete={onDelete} />}
			<GestureDetector gesture={gesture}>
				<Animated.View testID="swipeableRow" style={[styles.content, offsetStyle]}>
					{children(isSwiped)}
				</Animated.View>
			</GestureDetector>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	content: { backgroundColor: colors.page },
	actions: { position: "absolute", top: 0, right: 0, bottom: 0, flexDirection: "row" },
	rename: { width: ACTIONS_WIDTH / 2, backgroundColor: colors.control },
	delete: { width: ACTIONS_WIDTH / 2, backgroundColor: colors.destructive },
}));
