import { EditPageScreen } from "@/screens/EditPageScreen";
import { SaveScanScreen } from "@/screens/SaveScanScreen";
import { ScannerScreen } from "@/screens/ScannerScreen";

export type ScanRoutes = {
	/** `returnsToSave` is set when `SaveScan` is below the scanner in the stack. */
	Scanner: { draftId: string; returnsToSave?: boolean };
	SaveScan: { draftId: string };
	EditPage: { draftId: string; pageId: string };
};

export const SCAN_SCREENS = {
	Scanner: ScannerScreen,
	SaveScan: SaveScanScreen,
	EditPage: EditPageScreen,
};
