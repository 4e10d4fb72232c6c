import { Image } from "expo-image";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import type { FileImageProps } from "@/device/core/types";
import { readBlob } from "./opfs";
import { readImageBlob } from "./readImageBlob";

/** OPFS files have no URL, so each image is shown through a temporary object URL. */
export function FileImage({ path, ...imageProps }: FileImageProps): ReactElement {
	const [loaded, setLoaded] = useState<{ path: string; uri: string }>();
	const reportError = useEffectEvent((error: unknown) =>
		imageProps.onError?.({ error: String(error) }),
	);

	useEffect(() => {
		let isCurrent = true;
		let uri = "";
		const readImage = path.endsWith(".heic") ? readImageBlob : readBlob;
		readImage(path).then(
			(blob) => {
				if (!isCurrent) return;
				uri = URL.createObjectURL(blob);
				setLoaded({ path, uri });
			},
			(error) => isCurrent && reportError(error),
		);
		return () => {
			isCurrent = false;
			URL.revokeObjectURL(uri);
			setLoaded(undefined);
		};
	}, [path]);

	return (
		<Image
			accessibilityLabel=""
			{...imageProps}
			source={loaded?.path === path ? loaded.uri : null}
			recyclingKey={path}
			draggable={false}
		/>
	);
}
