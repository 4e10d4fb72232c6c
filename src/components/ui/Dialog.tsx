import {
	createContext,
	type PropsWithChildren,
	type ReactElement,
	type ReactNode,
	use,
	useEffect,
	useId,
	useRef,
	useState,
} from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { Overlay } from "./OverlayHost";
import { OverlayTitle } from "./OverlayTitle";
import { MAX_CHROME_FONT_SCALE, MaxFontScaleContext, Text } from "./Text";

const TitleIdContext = createContext("");

export function useIsInDialog(): boolean {
	return use(TitleIdContext) !== "";
}

interface DialogFrameProps extends PropsWithChildren {
	onClose(): void;
}

interface DialogContentProps extends PropsWithChildren {
	title: string;
	message?: string;
	/** Stay visible below the content, which scrolls when the keyboard or large text needs room. */
	buttons: ReactNode;
	/** Precedes `children`, and is scrolled into view when the keyboard opens. */
	textField?: ReactNode;
}

export type DialogProps = DialogFrameProps & DialogContentProps;

/**
 * `children` render in a portal one commit after their parent, so a text field and its state must
 * be in the same child component, which then renders the `DialogContent`.
 */
export function DialogFrame({ onClose, children }: DialogFrameProps): ReactElement {
	const styles = useStyles();
	const [maxHeight, setMaxHeight] = useState<number>();
	const titleId = useId();
	const hasLargeText = useHasLargeText();
	useHardwareBack(onClose);
	return (
		<Overlay>
			<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
				<SafeAreaView style={[styles.safeArea, hasLargeText && styles.narrowMargins]}>
					<View
						onLayout={({ nativeEvent }) => setMaxHeight(nativeEvent.layout.height)}
						style={styles.availableArea}
					>
						<View
							role="dialog"
							aria-modal
							aria-labelledby={titleId}
							onAccessibilityEscape={onClose}
							style={[styles.dialog, { maxHeight }]}
						>
							<TitleIdContext value={titleId}>{children}</TitleIdContext>
						</View>
					</View>
				</SafeAreaView>
			</KeyboardAvoidingView>
		</Overlay>
	);
}

export function DialogContent({
	title,
	message,
	buttons,
	textField,
	children,
}: DialogContentProps): ReactElement {
	const styles = useStyles();
	const titleId = use(TitleIdContext);
	const scrollRef = useRef<ScrollView>(null);
	const [{ height: visibleHeight }, updateVisibleSize] = useLayoutSize();
	const [contentHeight, setContentHeight] = useState(0);
	const isScrollable = visibleHeight > 0 && contentHeight - visibleHeight > 1;
	const [fieldBottom, setFieldBottom] = useState(0);

	useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

	useEffect(() => {
		if (visibleHeight === 0) return;
		scrollRef.current?.scrollTo({ y: Math.max(0, fieldBottom - visibleHeight), animated: false });
	}, [fieldBottom, visibleHeight]);

	return (
		<>
			<ScrollView
				ref={scrollRef}
				alwaysBounceVertical={false}
				persistentScrollbar
				keyboardShouldPersistTaps="handled"
				onLayout={updateVisibleSize}
				onContentSizeChange={(_width, height) => setContentHeight(height)}
				style={styles.scrollView}
				contentContainerStyle={styles.content}
			>
				<View style={styles.heading}>
					<OverlayTitle id={titleId} title={title} />
					{message !== undefined && <Text tone="muted">{message}</Text>}
				</View>
				{textField && (
					<View
						onLayout={({ nativeEvent: { layout } }) => setFieldBottom(layout.y + layout.height)}
					>
						{textField}
					</View>
				)}
				{children}
			</ScrollView>
			<View style={[styles.buttons, isScrollable && styles.divided]}>
				<MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>{buttons}</MaxFontScaleContext>
			</View>
		</>
	);
}

/**
 * A dialog that is open while it is mounted. A press outside does not close it, so typed text is
 * not lost by accident.
 */
export function Dialog({ onClose, ...contentProps }: DialogProps): ReactElement {
	return (
		<DialogFrame onClose={onClose}>
			<DialogContent {...contentProps} />
		</DialogFrame>
	);
}

const useStyles = createThemedStyles((colors) => ({
	scrim: { flex: 1, backgroundColor: colors.scrim },
	safeArea: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
	narrowMargins: { paddingHorizontal: SPACING.xs },
	availableArea: { flex: 1, alignItems: "center", justifyContent: "center" },
	dialog: {
		width: "100%",
		maxWidth: 400,
		overflow: "hidden",
		borderRadius: RADIUS.control,
		backgroundColor: colors.sheet,
	},
	scrollView: { flexGrow: 0 },
	content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
	heading: { gap: SPACING.sm },
	buttons: {
		gap: SPACING.sm,
		padding: SPACING.lg,
		paddingTop: 12,
		borderTopWidth: 1,
		borderTopColor: colors.sheet,
	},
	divided: { borderTopColor: colors.outline },
}));
