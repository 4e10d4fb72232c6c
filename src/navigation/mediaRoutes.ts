import type { PickedFile } from "@/device/media/types";
import { ImportScreen } from "@/screens/ImportScreen";
import { ViewerScreen } from "@/screens/ViewerScreen";
import type { DocumentLocation } from "@/services/library/types";

export type MediaRoutes = {
	/** `origin` is the list where the user started, or null for Home. */
	Import: { files: PickedFile[]; origin: DocumentLocation | null };
	Viewer: { documentId: string };
};

export const MEDIA_SCREENS = { Import: ImportScreen, Viewer: ViewerScreen };
