import { useRecyclingState } from "@shopify/flash-list";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { ToolbarButton } from "@/components/ui/Toolbar";
import { COLORS } from "@/constants/theme";

const ACTION_WIDTH = 84;

interface SwipeActionsProps {
	/** The row closes when the list recycles it for another item. */
	itemId: string;
	isEnabled: boolean;
	onRename(): void;
	onDelete(): void;
	children(isSwiped: boolean): ReactNode;
}

export function SwipeActions({
	itemId,
	isEnabled,
	onRename,
	onDelete,
	children,
}: SwipeActionsProps): ReactElement {
	const { t } = useTranslation();
	const swipeableRef = useRef<SwipeableMethods>(null);
	const [isSwiped, setIsSwiped] = useRecyclingState(false, [itemId, isEnabled]);
	// Swipeable rebuilds its gestures when a callback changes.
	const markSwiped = useCallback(() => setIsSwiped(true), [setIsSwiped]);
	const markClosed = useCallback(() => setIsSwiped(false), [setIsSwiped]);

	useEffect(() => {
		if (isSwiped) return () => swipeableRef.current?.close();
	}, [isSwiped]);

	function runAction(action: () => void): void {
		markClosed();
		action();
	}

	function renderActions(): ReactElement {
		return (
			<View style={styles.actions}>
				{isSwiped && (
					<>
						<ToolbarButton
							label={t("common.rename")}
							Icon={Pencil}
							onPress={() => runAction(onRename)}
							style={styles.rename}
						/>
						<ToolbarButton
							label={t("common.delete")}
							Icon={Trash}
							onPress={() => runAction(onDelete)}
							style={styles.delete}
						/>
					</>
				)}
			</View>
		);
	}

	return (
		<Swipeable
			ref={swipeableRef}
			enabled={isEnabled}
			overshootRight={false}
			renderRightActions={renderActions}
			onSwipeableOpenStartDrag={markSwiped}
			onSwipeableClose={markClosed}
			childrenContainerStyle={styles.content}
		>
			{children(isSwiped)}
		</Swipeable>
	);
}

const styles = StyleSheet.create({
	content: { backgroundColor: COLORS.page },
	actions: { width: 2 * ACTION_WIDTH, flexDirection: "row" },
	rename: { width: ACTION_WIDTH, backgroundColor: COLORS.control },
	delete: { width: ACTION_WIDTH, backgroundColor: COLORS.destructive },
});
