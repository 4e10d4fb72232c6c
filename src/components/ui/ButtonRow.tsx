import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";

interface ButtonRowProps extends PropsWithChildren {
	/** Puts the last button on top when the buttons wrap. */
	isMainActionLast?: boolean;
}

/** Lays buttons out side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ isMainActionLast, children }: ButtonRowProps): ReactElement {
	// Equal minimum widths, less 6% for the gaps, make buttons with short labels equally wide.
	const minWidth = `${100 / Children.toArray(children).length - 6}%` as const;
	return (
		<View style={[styles.row, { flexWrap: isMainActionLast ? "wrap-reverse" : "wrap" }]}>
			{Children.map(
				children,
				(child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>,
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { alignSelf: "stretch", flexDirection: "row", gap: SPACING.sm },
	cell: { flexGrow: 1, maxWidth: "100%" },
});
