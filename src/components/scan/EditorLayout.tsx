import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { COLORS, SPACING } from "@/constants/theme";

interface EditorLayoutProps extends PropsWithChildren {
	title: string;
	/** Replaces the back button. */
	leading?: ReactNode;
	image: ReactNode;
	controls: ReactNode;
}

/** An image above its controls and the buttons in `children`, or beside them in landscape. */
export function EditorLayout({
	title,
	leading,
	image,
	controls,
	children,
}: EditorLayoutProps): ReactElement {
	const [isLandscape, setIsLandscape] = useState(false);
	const header = <Header title={title} leading={leading} />;

	function updateOrientation({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		setIsLandscape(layout.width > layout.height);
	}

	return (
		<Screen>
			<View onLayout={updateOrientation} style={[styles.fill, isLandscape && styles.row]}>
				{!isLandscape && header}
				<View style={styles.image}>{image}</View>
				<View style={isLandscape ? styles.fill : styles.bottomPanel}>
					{isLandscape && header}
					<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.controls}>
						{controls}
					</ScrollView>
					<View style={styles.buttons}>
						<ButtonRow>{children}</ButtonRow>
					</View>
				</View>
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: "row" },
	image: { flex: 1, minHeight: 160, backgroundColor: COLORS.card },
	bottomPanel: { flexShrink: 1 },
	controls: { flexGrow: 1, justifyContent: "center", paddingTop: SPACING.xs },
	buttons: { padding: 12, paddingBottom: SPACING.md },
});
