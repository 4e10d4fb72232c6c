import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, ActivityIndicator, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS, SPACING } from "@/theme/tokens";
import { hideToast, toastStore } from "@/utils/toastStore";
import { Text } from "./Text";

const DURATIONS_MS = { success: 2500, error: 6000 };
// Clears the add button, toolbars and footer buttons.
const BOTTOM_OFFSET = 104;

export function ToastHost(): ReactElement | null {
	const colors = useColors();
	const styles = useStyles();
	// A message can contain a document name, so its display and its announcement wait for the unlock.
	const isHidden = useIsContentHidden();
	const toast = useStore(toastStore, (state) => (isHidden ? null : state.toast));
	const insets = useSafeAreaInsets();

	useEffect(() => {
		if (!toast || toast.tone === "progress") return;
		AccessibilityInfo.announceForAccessibility(toast.message);
		const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
		return () => clearTimeout(timer);
	}, [toast]);

	if (!toast) return null;
	return (
		<KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
			<View role={toast.tone === "error" ? "alert" : "status"} style={styles.toast}>
				<View aria-hidden>
					{toast.tone === "success" && (
						<CircleCheck size={ICON_SIZE.small} color={colors.success} />
					)}
					{toast.tone === "error" && <CircleAlert size={ICON_SIZE.small} color={colors.error} />}
					{toast.tone === "progress" && <ActivityIndicator color={colors.text} />}
				</View>
				<Text maxFontSizeMultiplier={1.5} style={styles.message}>
					{toast.message}
				</Text>
			</View>
		</KeyboardStickyView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: {
		position: "absolute",
		left: SPACING.lg,
		right: SPACING.lg,
		alignItems: "center",
		pointerEvents: "none",
	},
	toast: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: 10,
		borderWidth: 1,
		borderColor: colors.outline,
		borderRadius: RADIUS.control,
		backgroundColor: colors.control,
	},
	message: { flexShrink: 1 },
}));
