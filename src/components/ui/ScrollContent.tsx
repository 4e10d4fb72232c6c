import { type PropsWithChildren, type ReactElement, type ReactNode, useRef } from "react";
import { View } from "react-native";
import {
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef,
	KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { InvalidFieldContext, useScrollToError } from "@/hooks/ui/useScrollToError";
import { createThemedStyles } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";
import { MAX_CHROME_FONT_SCALE, MaxFontScaleContext } from "./Text";

interface ScrollContentProps extends PropsWithChildren {
	/** Stays below the scrolling content and above the keyboard. Its text grows less. */
	footer?: ReactNode;
	/** The height below a focused field that the keyboard must also leave visible. */
	keyboardClearance?: number;
}

/**
 * The padded, scrolling body of a screen. It scrolls a focused field clear of the keyboard, and the
 * first `Field` with an error into view.
 */
export function ScrollContent({
	children,
	footer,
	keyboardClearance = 0,
}: ScrollContentProps): ReactElement {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const [{ height: footerHeight }, updateFooterSize] = useLayoutSize();
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
	const contentRef = useRef<View>(null);
	const { addInvalidField, scrollToError } = useScrollToError(scrollRef, contentRef);

	// Submitting again leaves the errors unchanged, so the fields report nothing.
	function observeFooterPress(): boolean {
		scrollToError();
		return false;
	}

	return (
		<>
			<KeyboardAwareScrollView
				ref={scrollRef}
				bottomOffset={footerHeight + keyboardClearance + SPACING.xl}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.container}
			>
				<View ref={contentRef} style={styles.content}>
					<InvalidFieldContext value={addInvalidField}>{children}</InvalidFieldContext>
				</View>
			</KeyboardAwareScrollView>
			{footer && (
				<KeyboardStickyView
					offset={{ opened: bottom }}
					onLayout={updateFooterSize}
					onStartShouldSetResponderCapture={observeFooterPress}
					style={styles.footer}
				>
					<MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>{footer}</MaxFontScaleContext>
				</KeyboardStickyView>
			)}
		</>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: { flexGrow: 1 },
	content: {
		flexGrow: 1,
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingBottom: SPACING.lg,
	},
	footer: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
		backgroundColor: colors.page,
	},
}));
