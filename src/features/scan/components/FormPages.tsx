import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import type { Draft } from "@/services/scan/types";
import { createThemedStyles } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";
import { usePageActions } from "../hooks/usePageActions";
import { usePageSelection } from "../hooks/usePageSelection";
import { DraftPageGrid } from "./DraftPageGrid";
import { PagesSummary } from "./PagesSummary";

/** The share of the window's height that the grid may take, which leaves the Name field in view. */
const MAX_GRID_FRACTION = 0.42;
/** After more pages, the add tile would start a row that may be out of view. */
const MAX_PAGE_COUNT_WITH_TILE = 2;

/** The pages at the top of Save document. */
export function FormPages({ draft, onAddPage }: { draft: Draft; onAddPage(): void }): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const { height } = useWindowDimensions();
	const { overlay, editPage, openMenu } = usePageActions(draft);
	const [addedPage] = usePageSelection(draft.pages);
	const hasAddTile = draft.pages.length <= MAX_PAGE_COUNT_WITH_TILE;
	return (
		<View style={styles.pages}>
			<DraftPageGrid
				draft={draft}
				selectedId={addedPage?.id}
				maxHeight={height * MAX_GRID_FRACTION}
				onPressPage={(page) => (page.hasFailed ? editPage(page) : openMenu(page))}
				onAddPage={hasAddTile ? onAddPage : undefined}
			/>
			<View style={styles.summaryRow}>
				<PagesSummary pages={draft.pages} />
				{!hasAddTile && (
					<IconButton
						label={t("scan.addPage")}
						Icon={Plus}
						onPress={onAddPage}
						style={styles.addButton}
					/>
				)}
			</View>
			{overlay}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	pages: { gap: SPACING.sm, marginHorizontal: -SPACING.lg },
	summaryRow: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
	},
	addButton: { backgroundColor: colors.control },
}));
