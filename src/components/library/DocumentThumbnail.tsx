import FileText from "lucide-react-native/icons/file-text";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/hooks/useServices";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS } from "@/theme/tokens";

/** Shows an icon when `path` is null or its image does not load. */
export function DocumentThumbnail({ path }: { path: string | null }): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	const { FileImage } = useServices().device;
	const [failedPath, setFailedPath] = useState<string | null>(null);
	return (
		<View aria-hidden style={styles.frame}>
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
	frame: {
		width: 44,
		height: 60,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.page,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.paperEdge,
		backgroundColor: colors.panel,
	},
}));
