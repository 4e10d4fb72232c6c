import FileText from "lucide-react-native/icons/file-text";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { PageFrame } from "@/components/pages/PageFrame";
import { useDevice } from "@/hooks/useDevice";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE } from "@/theme/tokens";

const SMALL_SIZE = { width: 44, height: 60 };
const LARGE_SIZE = { width: "100%", aspectRatio: SMALL_SIZE.width / SMALL_SIZE.height } as const;

interface DocumentThumbnailProps {
	path: string | null;
	/** Fills the width of the parent. */
	isLarge?: boolean;
}

/** Shows an icon when `path` is null or its image does not load. */
export function DocumentThumbnail({ path, isLarge }: DocumentThumbnailProps): ReactElement {
	const colors = useColors();
	const { FileImage } = useDevice();
	const [failedPath, setFailedPath] = useState<string | null>(null);
	return (
		<PageFrame size={isLarge ? LARGE_SIZE : SMALL_SIZE}>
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
		</PageFrame>
	);
}
