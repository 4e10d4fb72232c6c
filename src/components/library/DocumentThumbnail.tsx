import FileText from "lucide-react-native/icons/file-text";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "@/hooks/useDevice";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS } from "@/theme/tokens";

interface DocumentThumbnailProps {
	path: string | null;
	/** Fills the width of the parent. */
	isLarge?: boolean;
}

/** Shows an icon when `path` is null or its image does not load. */
export function DocumentThumbnail({ path, isLarge }: DocumentThumbnailProps): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	const { FileImage } = useDevice();
	const [failedPath, setFailedPath] = useState<string | null>(null);
	return (
		<View aria-hidden style={[styles.frame, isLarge ? styles.large : styles.small]}>
			{path !== null && path !== failedPath ? (
				<FileImage
					path={path}
					contentPosition="top"
					onError={() => setFailedPath(path)}
					style={StyleSheet.absoluteFill}
				/>
			) : (
				<FileText size={ICON_SIZE.regular} color={colors.muted} />
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	small: { width: 44, height: 60 },
	large: { width: "100%", aspectRatio: 44 / 60 },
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
