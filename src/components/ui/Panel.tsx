import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";

/** A padded block that stands out from the page and from its cards. */
export function Panel({ children }: PropsWithChildren): ReactElement {
	const styles = useStyles();
	return <View style={styles.panel}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
	panel: {
		gap: SPACING.md,
		padding: SPACING.md,
		borderRadius: RADIUS.control,
		backgroundColor: colors.panel,
	},
}));
