import { ViewerScreen } from "@/screens/ViewerScreen";

export type MediaRoutes = { Viewer: { documentId: string } };

export const MEDIA_SCREENS = { Viewer: ViewerScreen };
