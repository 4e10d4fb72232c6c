import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { DocumentLocation } from "@/services/library/types";
import type { BackupRoutes } from "./backupRoutes";
import type { MediaRoutes } from "./mediaRoutes";
import type { PrivacyRoutes } from "./privacyRoutes";
import type { ScanRoutes } from "./scanRoutes";

type LibraryRoutes = {
	Home: undefined;
	/** A category, or one of its folders. */
	Location: DocumentLocation;
	Search: undefined;
	Settings: undefined;
	About: undefined;
	Licenses: undefined;
};

export type Routes = LibraryRoutes & ScanRoutes & MediaRoutes & PrivacyRoutes & BackupRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
	namespace ReactNavigation {
		interface RootParamList extends Routes {}
	}
}
