import Crop from "lucide-react-native/icons/crop";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileText from "lucide-react-native/icons/file-text";
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { InertView } from "@/components/ui/InertView";
import { ToolbarButton } from "@/components/ui/Toolbar";
import { useVisiblePage } from "@/hooks/drafts";
import { useServices } from "@/hooks/useServices";
import type { Draft } from "@/services/scan/types";
import { SPACING } from "@/theme/tokens";
import { usePageActions } from "../hooks/usePageActions";
import { EditorLayout } from "./EditorLayout";
import { PagePreview } from "./PagePreview";
import { PageTools } from "./PageTools";
import { RenderProgress } from "./RenderProgress";
import { PageStrip } from "./strip/PageStrip";

interface PagesOverviewProps extends PropsWithChildren {
	draft: Draft;
	title: string;
	leading?: ReactNode;
	initialIndex?: number;
	isSaving?: boolean;
}

/** The selected page and the thumbnails of all pages, above the buttons in `children`. */
export function PagesOverview({
	draft,
	initialIndex = 0,
	isSaving = false,
	...layoutProps
}: PagesOverviewProps): ReactElement {
	const { t } = useTranslation();
	const { editor } = useServices().scan;
	const { overlay, editPage, confirmRemoval, openMenu } = usePageActions(draft);
	const { pages } = draft;
	const [selection, setSelection] = useState({
		id: pages.at(initialIndex)?.id,
		index: initialIndex,
	});
	// The selection follows a page that moves, and passes to the successor of one that is removed.
	const page =
		pages.find(({ id }) => id === selection.id) ?? pages.at(selection.index) ?? pages.at(-1);
	useVisiblePage(page?.id, { isEditing: false });

	if (!page) {
		const emptyState = <EmptyState Icon={FileText} title={t("scan.pages.empty")} />;
		return <EditorLayout {...layoutProps} image={emptyState} controls={null} />;
	}

	const controls = (
		<>
			<InertView isInert={isSaving} style={isSaving && styles.locked}>
				<PageTools onRotate={() => editor.rotatePage(draft.id, page.id)}>
					<ToolbarButton label={t("scan.pages.edit")} Icon={Crop} onPress={() => editPage(page)} />
					<ToolbarButton
						label={t("scan.pages.more")}
						Icon={Ellipsis}
						onPress={() => openMenu(page)}
					/>
				</PageTools>
				<PageStrip
					draft={draft}
					selectedIndex={pages.indexOf(page)}
					onPressPage={(pressed) => setSelection({ id: pressed.id, index: pages.indexOf(pressed) })}
					onRemovePage={confirmRemoval}
				/>
			</InertView>
			<View style={styles.progress}>{isSaving && <RenderProgress pages={pages} />}</View>
			{overlay}
		</>
	);
	const preview = <PagePreview draftId={draft.id} page={page} />;
	return <EditorLayout {...layoutProps} image={preview} controls={controls} />;
}

const styles = StyleSheet.create({
	locked: { pointerEvents: "none" },
	progress: { paddingHorizontal: SPACING.lg },
});
