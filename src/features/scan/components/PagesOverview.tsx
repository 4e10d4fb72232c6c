import Crop from "lucide-react-native/icons/crop";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileText from "lucide-react-native/icons/file-text";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { InertView } from "@/components/ui/InertView";
import { ToolbarButton } from "@/components/ui/Toolbar";
import { useDraftEditor, useVisiblePage } from "@/hooks/drafts";
import type { Draft, DraftPage } from "@/services/scan/types";
import { usePageActions } from "../hooks/usePageActions";
import { usePageSelection } from "../hooks/usePageSelection";
import { DraftPageGrid } from "./DraftPageGrid";
import { EditorLayout } from "./EditorLayout";
import { PageTools } from "./PageTools";
import { getPagesWarning, getPageWarning } from "./pageWarnings";
import { Warning } from "./Warning";

interface PagesOverviewProps extends PropsWithChildren {
	draft: Draft;
	title: string;
	leading?: ReactNode;
	notice?: ReactNode;
	picker?: ReactNode;
	initialPage: DraftPage | undefined;
	isLocked?: boolean;
}

/** All pages and the tools for the selected one, above the buttons in `children`. */
export function PagesOverview({
	draft,
	notice,
	initialPage,
	isLocked = false,
	...layoutProps
}: PagesOverviewProps): ReactElement {
	const { t } = useTranslation();
	const editor = useDraftEditor();
	const { overlay, editPage, openMenu } = usePageActions(draft);
	const [page, selectPage] = usePageSelection(draft.pages, initialPage);
	useVisiblePage(page?.id);
	const warning = getPagesWarning(draft.pages);

	function pressPage(pressedPage: DraftPage): void {
		if (pressedPage.id === page?.id || getPageWarning(pressedPage)) editPage(pressedPage);
		selectPage(pressedPage.id);
	}

	if (!page) {
		const emptyState = <EmptyState Icon={FileText} title={t("scan.pages.empty")} />;
		return <EditorLayout {...layoutProps} notice={notice} content={emptyState} controls={null} />;
	}

	const notices = (
		<>
			{notice}
			{warning && <Warning message={warning} />}
		</>
	);
	const grid = (
		<InertView isInert={isLocked} style={styles.fill}>
			<DraftPageGrid draft={draft} selectedId={page.id} onPressPage={pressPage} />
		</InertView>
	);
	const controls = (
		<InertView isInert={isLocked}>
			<PageTools onRotate={() => editor.rotatePage(draft.id, page.id)}>
				<ToolbarButton label={t("scan.pages.edit")} Icon={Crop} onPress={() => editPage(page)} />
				<ToolbarButton
					label={t("scan.pages.more")}
					Icon={Ellipsis}
					onPress={() => openMenu(page)}
				/>
			</PageTools>
			{overlay}
		</InertView>
	);
	return <EditorLayout {...layoutProps} notice={notices} content={grid} controls={controls} />;
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
