import { Image } from "expo-image";
import type { ReactElement } from "react";
import { getFileUri } from "./paths";
import type { FileImageProps } from "./types";

export function FileImage({
	path,
	cachePolicy = "memory",
	...imageProps
}: FileImageProps): ReactElement {
	return (
		<Image
			{...imageProps}
			source={{ uri: getFileUri(path) }}
			recyclingKey={path}
			cachePolicy={cachePolicy}
		/>
	);
}
