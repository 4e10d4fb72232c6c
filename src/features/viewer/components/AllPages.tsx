import { FlashList } from "@shopify/flash-list";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { ModalLayer } from "@/components/ui/ModalLayer";
import { Screen } from "@/components/ui/Screen";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { SPACING } from "@/theme/tokens";
import { PAGE_BUTTON_INSET, PageButton, type PageListProps } from "./PageButton";

const MIN_COLUMN_WIDTH = 96;
const MAX_COLUMN_COUNT = 5;

/** A full-screen grid of the document's pages. */
export function AllPages({
	onClose,
	...pageListProps
}: PageListProps & OverlayProps): ReactElement {
	const { t } = useTranslation();
	const { pageCount, currentIndex, onSelect } = pageListProps;
	const title = t("viewer.menu.allPages");
	const [{ width }, updateSize] = useLayoutSize();
	const gridWidth = width - 2 * SPACING.md;
	const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
	const previewWidth = Math.floor(gridWidth / columnCount) - 2 * PAGE_BUTTON_INSET;
	const previewSize = { width: previewWidth, height: Math.round(previewWidth * Math.SQRT2) };

	function selectPage(pageIndex: number): void {
		onClose();
		onSelect(pageIndex);
	}

	function renderCell({ item: pageIndex }: { item: number }): ReactElement {
		return (
			// Without the key, a recycled cell shows its previous page until the new one is drawn.
			<View key={pageIndex} style={styles.cell}>
				<PageButton
					{...pageListProps}
					pageIndex={pageIndex}
					previewSize={previewSize}
					onSelect={selectPage}
				/>
				<Text
					aria-hidden
					variant="caption"
					tone={pageIndex === currentIndex ? "link" : "muted"}
					isCentered
					maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
				>
					{pageIndex + 1}
				</Text>
			</View>
		);
	}

	return (
		<ModalLayer label={title} onClose={onClose}>
			<Screen>
				<Header
					title={title}
					leading={<IconButton label={t("common.close")} Icon={X} onPress={onClose} />}
				/>
				<View onLayout={updateSize} style={styles.fill}>
					{columnCount > 0 && (
						<FlashList
							data={Array.from({ length: pageCount }, (_, index) => index)}
							numColumns={columnCount}
							initialScrollIndex={currentIndex}
							keyExtractor={String}
							renderItem={renderCell}
							maintainVisibleContentPosition={{ disabled: true }}
							contentContainerStyle={styles.content}
						/>
					)}
				</View>
			</Screen>
		</ModalLayer>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { paddingHorizontal: SPACING.md },
	cell: { alignItems: "center", paddingBottom: SPACING.sm },
});
