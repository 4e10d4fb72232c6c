import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { Text } from "./Text";

interface PromptCardProps extends PropsWithChildren {
	title: string;
	detail: string;
}

/** A raised card that suggests the actions in `children`. */
export function PromptCard({ title, detail, children }: PromptCardProps): ReactElement {
	const styles = useStyles();
	return (
		<View style={styles.card}>
			<View>
				<Text variant="strong">{title}</Text>
				<Text variant="caption" tone="muted">
					{detail}
				</Text>
			</View>
			{children}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	card: {
		gap: SPACING.md,
		padding: SPACING.md,
		borderRadius: RADIUS.control,
		backgroundColor: colors.panel,
	},
}));
