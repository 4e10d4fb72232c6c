import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { MAX_CHROME_FONT_SCALE, MaxFontScaleContext } from "@/components/ui/Text";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { SPACING } from "@/theme/tokens";

// In a narrower panel, three buttons fit on one line only with half the margin.
const MIN_WIDTH_WITH_FULL_MARGIN = 360;

interface EditorLayoutProps extends PropsWithChildren {
	title: string;
	/** Replaces the back button. */
	leading?: ReactNode;
	/** Covers the header. It must be absolutely positioned. */
	headerOverlay?: ReactNode;
	/** Follows the header. */
	notice?: ReactNode;
	content: ReactNode;
	controls: ReactNode;
	/** Follows `controls`, with the margins of the buttons. */
	picker?: ReactNode;
}

/** The content above its controls and the buttons in `children`, or beside them in landscape. */
export function EditorLayout({
	title,
	leading,
	headerOverlay,
	notice,
	content,
	controls,
	picker,
	children,
}: EditorLayoutProps): ReactElement {
	const [size, updateSize] = useLayoutSize();
	const isLandscape = size.width > size.height;
	const panelWidth = isLandscape ? size.width / 2 : size.width;
	const paddingHorizontal = panelWidth < MIN_WIDTH_WITH_FULL_MARGIN ? SPACING.lg / 2 : SPACING.lg;
	const header = (
		<View style={styles.header}>
			<Header title={title} leading={leading} />
			{notice}
			{headerOverlay}
		</View>
	);

	return (
		<Screen>
			<MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>
				<View onLayout={updateSize} style={[styles.fill, isLandscape && styles.row]}>
					{!isLandscape && header}
					<View style={styles.content}>{content}</View>
					<View style={isLandscape ? styles.fill : styles.bottomPanel}>
						{isLandscape && header}
						<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.controls}>
							{controls}
							<View style={{ paddingHorizontal }}>{picker}</View>
						</ScrollView>
						<View style={[styles.buttons, { paddingHorizontal }]}>
							<ButtonRow>{children}</ButtonRow>
						</View>
					</View>
				</View>
			</MaxFontScaleContext>
		</Screen>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: "row" },
	header: { zIndex: 1 },
	content: { flex: 1, minHeight: 160 },
	bottomPanel: { flexShrink: 1 },
	controls: { flexGrow: 1, justifyContent: "center", paddingTop: SPACING.xs },
	buttons: { paddingTop: 12, paddingBottom: SPACING.md },
});
