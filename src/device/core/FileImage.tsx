import { Image } from "expo-image";
import type { ReactElement } from "react";
import { getFileUri } from "./paths";
import type { FileImageProps } from "./types";

export function FileImage({ path, ...imageProps }: FileImageProps): ReactElement {
	// The default disk cache would keep a copy of a page after its document is deleted.
	return (
		<Image
			{...imageProps}
			source={{ uri: getFileUri(path) }}
			recyclingKey={path}
			cachePolicy="memory"
		/>
	);
}
