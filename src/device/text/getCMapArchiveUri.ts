import { Asset } from "expo-asset";

/** On Android, this copies the asset from the app's resources to a file. */
export async function getCMapArchiveUri(): Promise<string> {
	const [{ localUri, uri }] = await Asset.loadAsync(require("../../../assets/cmaps.zip"));
	return localUri ?? uri;
}
