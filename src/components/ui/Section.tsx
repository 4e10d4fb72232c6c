import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { useIsInDialog } from "./Dialog";
import { Text } from "./Text";

/** A card with an optional heading above it. */
export function Section({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
	const styles = useStyles();
	const isInDialog = useIsInDialog();
	return (
		<View style={styles.section}>
			{title !== undefined && (
				<Text role="heading" variant="label">
					{title}
				</Text>
			)}
			<View style={[styles.card, isInDialog && styles.inset]}>{children}</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	section: { gap: SPACING.sm },
	card: {
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	inset: { backgroundColor: colors.inset },
}));
