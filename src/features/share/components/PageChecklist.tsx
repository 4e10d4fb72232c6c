import Scissors from "lucide-react-native/icons/scissors";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SelectionMark } from "@/components/library/SelectionMark";
import { CELL_MARGIN } from "@/components/pages/gridLayout";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { PagePreview } from "@/services/pdf/openDocuments";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import type { Size } from "@/utils/size";
import { PagePreviewImage } from "./PagePreviewImage";
import { VirtualPageGrid } from "./VirtualPageGrid";

const CUT_LINE_WIDTH = 4;

interface PageChecklistProps {
	previews: PagePreview[];
	/** Whether a check chooses the page, or a cut after it. */
	mode: "pages" | "cuts";
	checkedIndexes: ReadonlySet<number>;
	onChange(checkedIndexes: ReadonlySet<number>): void;
}

function CutMark(): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	return (
		<>
			<View style={styles.cutLine} />
			<View style={styles.cutBadge}>
				<Scissors size={16} color={colors.onFill} />
			</View>
		</>
	);
}

export function PageChecklist({
	previews,
	mode,
	checkedIndexes,
	onChange,
}: PageChecklistProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();

	function toggleIndex(index: number): void {
		const indexes = new Set(checkedIndexes);
		if (!indexes.delete(index)) indexes.add(index);
		onChange(indexes);
	}

	function renderCell(preview: PagePreview, index: number, size: Size): ReactElement {
		const number = index + 1;
		const isChecked = checkedIndexes.has(index);
		const content = (
			<>
				<View>
					<PagePreviewImage preview={preview} size={size} />
					{mode === "cuts" && isChecked && <CutMark />}
					{mode === "pages" && (
						<View style={styles.selectionMark}>
							<SelectionMark isSelected={isChecked} />
						</View>
					)}
				</View>
				<Text
					variant="caption"
					tone="muted"
					isCentered
					maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
					style={styles.number}
				>
					{number}
				</Text>
			</>
		);
		if (mode === "cuts" && number === previews.length) {
			return <View style={styles.cell}>{content}</View>;
		}
		return (
			<Touchable
				role="checkbox"
				aria-checked={isChecked}
				aria-label={t(mode === "cuts" ? "pdf.split.cutAfter" : "scan.pageNumber", { number })}
				isRepeatable
				onPress={() => toggleIndex(index)}
				style={styles.cell}
			>
				{content}
			</Touchable>
		);
	}

	return <VirtualPageGrid pages={previews} renderCell={renderCell} />;
}

const useStyles = createThemedStyles((colors) => ({
	cell: { paddingTop: SPACING.sm },
	number: { marginRight: CELL_MARGIN },
	selectionMark: {
		position: "absolute",
		top: SPACING.xs,
		right: CELL_MARGIN + SPACING.xs,
		borderRadius: RADIUS.circle,
		backgroundColor: colors.paper,
	},
	cutLine: {
		position: "absolute",
		top: 0,
		bottom: 0,
		right: (CELL_MARGIN - CUT_LINE_WIDTH) / 2,
		width: CUT_LINE_WIDTH,
		borderRadius: RADIUS.circle,
		backgroundColor: colors.link,
	},
	cutBadge: {
		position: "absolute",
		top: "40%",
		right: 0,
		padding: 6,
		borderRadius: RADIUS.circle,
		backgroundColor: colors.primary,
	},
}));
