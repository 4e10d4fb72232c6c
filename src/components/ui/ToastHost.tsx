import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ActivityIndicator, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import {
	acceptUndoOffer,
	endUndoOffer,
	hideToast,
	type Toast,
	toastStore,
} from "@/utils/toastStore";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DURATIONS_MS = { success: 2500, error: 6000, undo: 8000, undoWithScreenReader: 30_000 };
// Clears the add button, toolbars and footer buttons.
const BOTTOM_OFFSET = 104;
const MAX_FONT_SCALE = 1.5;

interface ToastHostProps {
	isScreenReaderEnabled(): Promise<boolean>;
}

function ToastCard({ message, tone, action }: Toast): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	return (
		<View role={tone === "error" ? "alert" : "status"} style={styles.toast}>
			<View style={styles.content}>
				<View aria-hidden>
					{tone === "success" && <CircleCheck size={ICON_SIZE.small} color={colors.success} />}
					{tone === "error" && <CircleAlert size={ICON_SIZE.small} color={colors.error} />}
					{tone === "progress" && <ActivityIndicator color={colors.text} />}
				</View>
				<Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.message}>
					{message}
				</Text>
			</View>
			{action && (
				<Touchable aria-label={action.label} onPress={action.onPress} style={styles.actionButton}>
					<Text variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.actionLabel}>
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

function MessageToast(): ReactElement | null {
	const toast = useStore(toastStore, (state) => state.toast);
	useEffect(() => {
		if (!toast || toast.tone === "progress") return;
		AccessibilityInfo.announceForAccessibility(toast.message);
		const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
		return () => clearTimeout(timer);
	}, [toast]);
	return toast && <ToastCard {...toast} />;
}

function UndoToast({ isScreenReaderEnabled }: ToastHostProps): ReactElement | null {
	const { t } = useTranslation();
	const undoToast = useStore(toastStore, (state) => state.undoToast);
	const undoLabel = t("common.undo");

	useEffect(() => {
		if (!undoToast) return;
		AccessibilityInfo.announceForAccessibility(`${undoToast.message}. ${undoLabel}`);
		const timer = isScreenReaderEnabled().then((isEnabled) =>
			setTimeout(endUndoOffer, isEnabled ? DURATIONS_MS.undoWithScreenReader : DURATIONS_MS.undo),
		);
		return () => void timer.then(clearTimeout);
	}, [undoToast, undoLabel, isScreenReaderEnabled]);

	if (!undoToast) return null;
	const action = { label: undoLabel, onPress: acceptUndoOffer };
	return <ToastCard message={undoToast.message} tone="success" action={action} />;
}

export function ToastHost(props: ToastHostProps): ReactElement | null {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	// A message can contain a document name, so its display and its announcement wait for the unlock.
	if (useIsContentHidden()) return null;
	return (
		<KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
			<MessageToast />
			<UndoToast {...props} />
		</KeyboardStickyView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: {
		position: "absolute",
		left: SPACING.lg,
		right: SPACING.lg,
		alignItems: "center",
		gap: SPACING.sm,
		pointerEvents: "box-none",
	},
	toast: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		pointerEvents: "box-none",
		borderWidth: 1,
		borderColor: colors.outline,
		borderRadius: RADIUS.control,
		backgroundColor: colors.control,
	},
	content: {
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: 10,
		pointerEvents: "none",
	},
	message: { flexShrink: 1 },
	actionButton: {
		alignSelf: "stretch",
		minHeight: TOUCH_SIZE,
		justifyContent: "center",
		paddingLeft: SPACING.sm,
		paddingRight: SPACING.md,
	},
	actionLabel: { color: colors.linkOnControl },
}));
