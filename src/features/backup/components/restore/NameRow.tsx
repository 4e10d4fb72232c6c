import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { createThemedStyles } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";

export interface NameRowProps {
	name: string;
	detail: string;
}

/** A document in a list that only informs. */
export function NameRow({ name, detail }: NameRowProps): ReactElement {
	const styles = useRowStyles();
	return (
		<View accessible style={[styles.row, styles.padded]}>
			<Text>{name}</Text>
			<Text variant="caption" tone="muted">
				{detail}
			</Text>
		</View>
	);
}

export const useRowStyles = createThemedStyles((colors) => ({
	row: { marginHorizontal: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.divider },
	padded: { paddingVertical: SPACING.sm },
}));
