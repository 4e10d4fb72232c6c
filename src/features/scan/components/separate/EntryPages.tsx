import Scissors from "lucide-react-native/icons/scissors";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PageThumbnail } from "@/components/scan/PageThumbnail";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { DraftPage } from "@/services/scan/types";
import { ICON_SIZE, SPACING } from "@/theme/tokens";

const THUMBNAIL_SIZE = { width: 54, height: 72 };

interface EntryPagesProps {
	pages: DraftPage[];
	/** The number of the first page in the draft. */
	firstNumber: number;
	onCutBefore(page: DraftPage): void;
}

/** The pages of one document, with a button that cuts between each two. */
export function EntryPages({ pages, firstNumber, onCutBefore }: EntryPagesProps): ReactElement {
	const { t } = useTranslation();
	return (
		<View style={styles.pages}>
			{pages.map((page, index) => (
				<View key={page.id} style={styles.cell}>
					<View>
						<PageThumbnail page={page} {...THUMBNAIL_SIZE} />
						<Text variant="caption" tone="muted" isCentered maxFontSizeMultiplier={1.2}>
							{firstNumber + index}
						</Text>
					</View>
					{index < pages.length - 1 && (
						<IconButton
							label={t("scan.separate.cutAfter", { number: firstNumber + index })}
							Icon={Scissors}
							iconSize={ICON_SIZE.small}
							tone="link"
							onPress={() => onCutBefore(pages[index + 1])}
							style={styles.cut}
						/>
					)}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	pages: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.xs },
	cell: { flexDirection: "row" },
	cut: { height: THUMBNAIL_SIZE.height },
});
