import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS } from "@/theme/tokens";

interface PageFrameProps extends PropsWithChildren {
	size: Pick<ViewStyle, "width" | "height" | "aspectRatio">;
}

/** The frame of a page's thumbnail. The control around it provides the accessible name. */
export function PageFrame({ size, children }: PageFrameProps): ReactElement {
	const styles = useStyles();
	return (
		<View aria-hidden style={[styles.frame, size]}>
			{children}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.page,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.paperEdge,
		backgroundColor: colors.panel,
	},
}));
