import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import type { TextLine } from "@/device/text/types";
import type { MimeType } from "@/services/library/mimeTypes";
import type { DocumentWithPages, StoredFile } from "@/services/library/types";
import type { TextService } from "@/services/text/TextService";
import type { ServiceContext } from "@/services/types";
import type { PdfTask } from "./PdfTask";
import type { PdfWorkspace } from "./PdfWorkspace";
import type { SourcePdf } from "./reading/types";

export interface PdfContext extends ServiceContext<CoreDevice & MediaDevice> {
	text: Pick<TextService, "readFiles" | "readFirstPage" | "reusePageTexts">;
}

/** What each step of one running operation receives. */
export interface PdfJob extends PdfContext {
	workspace: PdfWorkspace;
	task: PdfTask;
}

export interface SourceDocument extends DocumentWithPages {
	/** The file of each entry of `pages`. */
	files: StoredFile[];
}

interface PageBase {
	/** Of the file that holds the page. It is the key of the page's text. */
	sha256: string;
	/** Clockwise, in addition to the page's own rotation. */
	quarterTurns?: number;
}

export interface ImagePage extends PageBase {
	kind: "image";
	filePath: string;
	mimeType: MimeType;
	/** The text of a file that is not in the library. */
	lines?: TextLine[] | null;
}

export interface PdfPage extends PageBase {
	kind: "pdf";
	pdf: SourcePdf;
	pageIndex: number;
}

export type OutputPage = ImagePage | PdfPage;

export interface PdfContent {
	title: string;
	pages: OutputPage[];
	/** By default, a source's attachments are kept only together with all of its pages. */
	keepsAttachments?: boolean;
}
