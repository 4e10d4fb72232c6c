import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ActivityIndicator, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import { ColorSchemeContext, createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import {
	acceptUndoOffer,
	endUndoOffer,
	hideToast,
	type Toast,
	toastStore,
} from "@/utils/toastStore";
import { useIsOverlayOpen } from "./OverlayHost";
import { MAX_CHROME_FONT_SCALE, Text } from "./Text";
import { Touchable } from "./Touchable";

const DURATIONS_MS = { success: 2500, error: 6000, undo: 8000, undoWithScreenReader: 30_000 };
// Clears the add button, a toolbar, and two rows of tools or buttons.
const BOTTOM_OFFSET = 128;

interface ToastHostProps {
	isScreenReaderEnabled(): Promise<boolean>;
}

function ToastCard({ message, tone, action }: Toast): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	const hasLargeText = useHasLargeText();
	return (
		<View
			role={tone === "error" ? "alert" : "status"}
			style={[styles.toast, !hasLargeText && styles.row]}
		>
			<View style={[styles.row, styles.content]}>
				<View aria-hidden>
					{tone === "success" && <CircleCheck size={ICON_SIZE.small} color={colors.success} />}
					{tone === "error" && <CircleAlert size={ICON_SIZE.small} color={colors.error} />}
					{tone === "progress" && <ActivityIndicator color={colors.text} />}
				</View>
				<Text maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.message}>
					{message}
				</Text>
			</View>
			{action && (
				<Touchable
					aria-label={action.label}
					onPress={action.onPress}
					style={[styles.actionButton, hasLargeText && styles.stackedActionButton]}
				>
					<Text
						variant="strong"
						maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
						style={styles.actionLabel}
					>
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
	const isOverlayOpen = useIsOverlayOpen();

	useEffect(() => {
		if (!undoToast) return;
		AccessibilityInfo.announceForAccessibility(`${undoToast.message}. ${undoLabel}`);
		const timer = isScreenReaderEnabled().then((isEnabled) =>
			setTimeout(endUndoOffer, isEnabled ? DURATIONS_MS.undoWithScreenReader : DURATIONS_MS.undo),
		);
		return () => void timer.then(clearTimeout);
	}, [undoToast, undoLabel, isScreenReaderEnabled]);

	// It would cover the buttons of a sheet or a dialog, and in French, Undo reads like their Cancel.
	if (!undoToast || isOverlayOpen) return null;
	const action = { label: undoLabel, onPress: acceptUndoOffer };
	return <ToastCard message={undoToast.message} tone="success" action={action} />;
}

export function ToastHost(props: ToastHostProps): ReactElement | null {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const isOverlayOpen = useIsOverlayOpen();
	// A message can contain a document name, so its display and its announcement wait for the unlock.
	if (useIsContentHidden()) return null;
	const position = isOverlayOpen
		? { top: insets.top + SPACING.sm }
		: { bottom: insets.bottom + BOTTOM_OFFSET };
	return (
		<KeyboardStickyView enabled={!isOverlayOpen} style={[styles.container, position]}>
			<ColorSchemeContext value="dark">
				<MessageToast />
				<UndoToast {...props} />
			</ColorSchemeContext>
		</KeyboardStickyView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: {
		position: "absolute",
		left: SPACING.md,
		right: SPACING.md,
		alignItems: "center",
		gap: SPACING.sm,
		pointerEvents: "box-none",
	},
	row: { flexDirection: "row", alignItems: "center" },
	toast: {
		maxWidth: "100%",
		pointerEvents: "box-none",
		borderWidth: 1,
		borderColor: colors.outline,
		borderRadius: RADIUS.control,
		backgroundColor: colors.control,
	},
	content: {
		flexShrink: 1,
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: 10,
		pointerEvents: "none",
	},
	message: { flexShrink: 1 },
	actionButton: {
		alignSelf: "stretch",
		minHeight: TOUCH_SIZE,
		alignItems: "flex-end",
		justifyContent: "center",
		paddingLeft: SPACING.sm,
		paddingRight: SPACING.md,
	},
	stackedActionButton: { marginTop: -SPACING.md },
	actionLabel: { color: colors.linkOnControl },
}));
