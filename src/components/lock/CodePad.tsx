import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactElement, type ReactNode, useState } from "react";
import { type LayoutRectangle, ScrollView, View, type ViewStyle } from "react-native";
import Animated, { type AnimatedStyle } from "react-native-reanimated";
import { MAX_CHROME_FONT_SCALE, MaxFontScaleContext, Text } from "@/components/ui/Text";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { CodeDots } from "./CodeDots";
import { getCodePadLayout } from "./codePadLayout";
import { Keypad } from "./Keypad";

/** A larger `message` would push the last keys off a small screen. */
export const MAX_MESSAGE_FONT_SCALE = 1.3;

export interface CodePadProps {
	title: string;
	/** Whether `title` is the title of the screen, with no header above it. */
	isStandalone?: boolean;
	code: string;
	dotCount: number;
	message: ReactNode;
	action?: ReactNode;
	isDisabled?: boolean;
	shakeStyle: AnimatedStyle<ViewStyle>;
	onChangeCode(code: string): void;
}

function CodePadContent({
	size,
	title,
	isStandalone = false,
	code,
	dotCount,
	message,
	action,
	isDisabled = false,
	shakeStyle,
	onChangeCode,
}: CodePadProps & { size: LayoutRectangle }): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	const { hasTwoColumns, hasBadge, gap, keySize } = getCodePadLayout(size.width, size.height);
	const actionSlot = (
		<View style={styles.action}>
			<MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>{action}</MaxFontScaleContext>
		</View>
	);

	return (
		<View style={[styles.content, hasTwoColumns && styles.twoColumns]}>
			<View style={[styles.prompt, { gap }, hasTwoColumns && styles.promptColumn]}>
				{hasBadge && (
					<View style={styles.badge}>
						<LockKeyhole size={28} color={colors.text} />
					</View>
				)}
				<Text
					role="heading"
					variant={isStandalone ? "title" : "heading"}
					isCentered
					maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
				>
					{title}
				</Text>
				<CodeDots dotCount={dotCount} filledCount={code.length} />
				<View style={styles.message}>{message}</View>
				{hasTwoColumns && actionSlot}
			</View>
			<Animated.View style={[!hasTwoColumns && { marginBottom: gap * 1.5 }, shakeStyle]}>
				<Keypad
					keySize={keySize}
					rowGap={gap}
					isDisabled={isDisabled}
					onDigit={(digit) => onChangeCode(code + digit)}
					onDelete={() => onChangeCode(code.slice(0, -1))}
				/>
			</Animated.View>
			{!hasTwoColumns && actionSlot}
		</View>
	);
}

/** A prompt and a numeric keypad, sized to the available space. */
export function CodePad(props: CodePadProps): ReactElement {
	const styles = useStyles();
	const [size, setSize] = useState<LayoutRectangle>();
	return (
		<ScrollView
			alwaysBounceVertical={false}
			keyboardShouldPersistTaps="handled"
			onLayout={(event) => setSize(event.nativeEvent.layout)}
			contentContainerStyle={styles.scrollContent}
		>
			{size && <CodePadContent size={size} {...props} />}
		</ScrollView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	scrollContent: { flexGrow: 1, justifyContent: "center" },
	content: { alignItems: "center", paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
	twoColumns: { flexDirection: "row", gap: SPACING.lg },
	prompt: { maxWidth: "100%", alignItems: "center" },
	promptColumn: { flex: 1 },
	badge: {
		width: 64,
		height: 64,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.circle,
		backgroundColor: colors.panel,
	},
	// The reserved heights keep the keys in position when a message or an action appears.
	message: {
		minHeight: 56,
		maxWidth: "100%",
		paddingHorizontal: SPACING.md,
		paddingBottom: SPACING.sm,
	},
	action: { minHeight: 48, width: "100%", maxWidth: 276 },
}));
