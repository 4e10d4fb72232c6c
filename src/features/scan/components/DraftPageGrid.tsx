import type { ReactElement } from "react";
import { PageGrid } from "@/components/pages/PageGrid";
import { PageThumbnail } from "@/components/scan/PageThumbnail";
import { useDraftEditor, useRemovePage } from "@/hooks/drafts";
import type { Draft, DraftPage } from "@/services/scan/types";
import { getPageWarning } from "./pageWarnings";

interface DraftPageGridProps {
	draft: Draft;
	selectedId: string | undefined;
	maxHeight?: number;
	onPressPage(page: DraftPage): void;
	onAddPage?(): void;
}

export function DraftPageGrid({ draft, ...gridProps }: DraftPageGridProps): ReactElement {
	const editor = useDraftEditor();
	const removePage = useRemovePage();
	return (
		<PageGrid
			{...gridProps}
			pages={draft.pages}
			renderPage={(page, size) => <PageThumbnail page={page} {...size} />}
			getWarning={getPageWarning}
			onMovePage={(page, targetIndex) => editor.movePage(draft.id, page.id, targetIndex)}
			onRemovePage={(_page, index) => removePage(draft, index)}
		/>
	);
}
