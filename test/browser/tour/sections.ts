import { visitHome, visitLists } from "./librarySections";
import { visitImportAndViewer } from "./mediaSections";
import { visitScanner } from "./scanSections";
import { visitBackup, visitLock, visitSettings } from "./settingsSections";

/** Each section starts from an empty browser profile. */
export const TOUR_SECTIONS = {
	home: visitHome,
	lists: visitLists,
	scanner: visitScanner,
	import: visitImportAndViewer,
	settings: visitSettings,
	lock: visitLock,
	backup: visitBackup,
};
