import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "@/theme/colorScheme";
import { MAX_CONTENT_WIDTH } from "@/theme/tokens";

interface ScreenProps extends PropsWithChildren {
	/** A full-width `Toolbar` below the content. */
	toolbar?: ReactNode;
}

/** Keeps its content inside the safe area and at a readable width. */
export function Screen({ children, toolbar }: ScreenProps): ReactElement {
	const styles = useStyles();
	const { top, bottom, left, right } = useSafeAreaInsets();
	const padding = {
		paddingTop: top,
		paddingBottom: toolbar ? 0 : bottom,
		paddingLeft: left,
		paddingRight: right,
	};
	return (
		<View style={styles.screen}>
			<View style={[styles.safeArea, padding]}>
				<View style={styles.content}>{children}</View>
			</View>
			{toolbar}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	screen: { flex: 1, backgroundColor: colors.page },
	safeArea: { flex: 1, alignItems: "center" },
	content: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
}));
