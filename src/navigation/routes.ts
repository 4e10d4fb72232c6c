import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { BackupChoice } from "@/services/backup/restore/types";
import type { DocumentLocation } from "@/services/library/types";

export type Routes = {
	Home: undefined;
	/** A category, or one of its folders. */
	Location: DocumentLocation;
	/** `location` limits the search to a category or a folder. */
	Search: { location?: DocumentLocation } | undefined;
	/** `findText` opens "Find in document" with that text. */
	Viewer: { documentId: string; pageIndex?: number; findText?: string };
	/** With `returnsToCaller`, Done goes back to the screen below, which holds the draft. */
	Scanner: { draftId: string; returnsToCaller?: boolean };
	/** `isResumed` is set when Edit pages reopens unsaved changes. */
	SaveScan: { draftId: string; isResumed?: boolean };
	EditPage: { draftId: string; pageId: string };
	Import: { batchId: string };
	ShareAs: { documentIds: string[] };
	Combine: { documentIds: string[] };
	Split: { documentId: string };
	EditPdf: { documentId: string };
	Settings: undefined;
	PrivacyCode: undefined;
	EditCode: { action: "set" | "change" | "remove" };
	Restore: undefined;
	CompareBackup: { backup: BackupChoice };
	RecoveryKey: undefined;
	About: undefined;
	Licenses: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
	namespace ReactNavigation {
		interface RootParamList extends Routes {}
	}
}
