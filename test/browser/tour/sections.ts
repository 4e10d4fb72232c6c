import { visitBackup } from "./backupSection";
import { visitDriveFailures, visitFailures } from "./failureSections";
import { visitImportAndViewer } from "./importSection";
import { visitHome, visitLists } from "./librarySections";
import { visitPageTools } from "./pagesSection";
import { visitRestore } from "./restoreSection";
import { visitScanModes, visitScanner } from "./scanSection";
import { visitLock, visitSettings } from "./settingsSections";
import { visitText } from "./textSection";

/** Each section starts from an empty browser profile. */
export const TOUR_SECTIONS = {
	home: visitHome,
	lists: visitLists,
	scanner: visitScanner,
	modes: visitScanModes,
	import: visitImportAndViewer,
	text: visitText,
	pages: visitPageTools,
	settings: visitSettings,
	lock: visitLock,
	backup: visitBackup,
	restore: visitRestore,
};

/** For screenshots only. They break the app's requests, and an uncaught error would fail a test. */
export const FAILURE_SECTIONS = { failures: visitFailures, drive: visitDriveFailures };
