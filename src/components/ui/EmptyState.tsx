import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";

// In landscape or with large text, the actions need the space of the icon.
const MIN_HEIGHT_WITH_ICON = 480;

interface EmptyStateProps extends PropsWithChildren {
	Icon: LucideIcon;
	title: string;
	message?: string;
}

/** Fills the available space with an explanation, followed by the actions in `children`. */
export function EmptyState({ Icon, title, message, children }: EmptyStateProps): ReactElement {
	const { height, fontScale } = useWindowDimensions();
	return (
		<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
			{height / fontScale >= MIN_HEIGHT_WITH_ICON && (
				<IconBadge Icon={Icon} tint="muted" size={64} />
			)}
			<Text variant="heading" isCentered style={styles.block}>
				{title}
			</Text>
			{message !== undefined && (
				<Text tone="muted" isCentered style={styles.block}>
					{message}
				</Text>
			)}
			<View style={[styles.block, styles.actions]}>{children}</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.md,
		padding: SPACING.lg,
		paddingBottom: 3 * SPACING.xl,
	},
	block: { width: "100%", maxWidth: 360 },
	actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
