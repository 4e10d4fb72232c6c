import type { DraftPage } from "@/services/scan/types";
import type { PageCaptureControls } from "../../hooks/usePageCapture";

export interface CaptureProps {
	pages: DraftPage[];
	capture: PageCaptureControls;
	/** False while another step of the scanner covers this one. */
	isActive: boolean;
	onShowPages(): void;
	onSkipCardBack(pageId: string): void;
	onDone(): void;
}
