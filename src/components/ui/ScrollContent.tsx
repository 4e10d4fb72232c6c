import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { createThemedStyles } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";

interface ScrollContentProps extends PropsWithChildren {
	/** Stays below the scrolling content and above the keyboard. */
	footer?: ReactNode;
	/** The height below a focused field that the keyboard must also leave visible. */
	keyboardClearance?: number;
}

/** The padded, scrolling body of a screen. It scrolls a focused field clear of the keyboard. */
export function ScrollContent({
	children,
	footer,
	keyboardClearance = 0,
}: ScrollContentProps): ReactElement {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const [{ height: footerHeight }, updateFooterSize] = useLayoutSize();
	return (
		<>
			<KeyboardAwareScrollView
				bottomOffset={footerHeight + keyboardClearance + SPACING.xl}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			>
				{children}
			</KeyboardAwareScrollView>
			{footer && (
				<KeyboardStickyView
					offset={{ opened: bottom }}
					onLayout={updateFooterSize}
					style={styles.footer}
				>
					{footer}
				</KeyboardStickyView>
			)}
		</>
	);
}

const useStyles = createThemedStyles((colors) => ({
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
