import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { DocumentThumbnail } from "@/components/library/DocumentThumbnail";
import { formatPageCount } from "@/components/library/documentDetails";
import { ItemName } from "@/components/library/ItemName";
import { ListHeading } from "@/components/library/ListHeading";
import { LinkButton } from "@/components/ui/LinkButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useCategories } from "@/hooks/categories";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import type { Document } from "@/services/library/types";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";

// The cards that a phone shows without scrolling. The others mount after the launch.
const INITIAL_CARD_COUNT = 2;

function RecentDocumentCard({ document }: { document: Document }): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const hasLargeText = useHasLargeText();
	const category = useCategories().data?.find(({ id }) => id === document.categoryId);
	const details = [formatPageCount(document, t), category?.name];
	return (
		<Touchable
			aria-label={[document.name, ...details].join(", ")}
			onPress={() => navigation.navigate("Viewer", { documentId: document.id })}
			style={[styles.card, hasLargeText && styles.wideCard]}
		>
			<DocumentThumbnail path={document.thumbnailPath} />
			<View style={styles.text}>
				<ItemName name={document.name} variant="label" />
				<Text variant="caption" tone="muted" numberOfLines={hasLargeText ? 2 : 1}>
					{details.join(hasLargeText ? "\n" : " · ")}
				</Text>
			</View>
		</Touchable>
	);
}

export function RecentDocuments({ documents }: { documents: Document[] }): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	return (
		<View>
			<ListHeading title={t("library.home.recent")}>
				<LinkButton
					label={t("library.home.seeAll")}
					onPress={() => navigation.navigate("Search")}
				/>
			</ListHeading>
			<FlatList
				horizontal
				data={documents}
				renderItem={({ item }) => <RecentDocumentCard document={item} />}
				initialNumToRender={INITIAL_CARD_COUNT}
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.cards}
			/>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	cards: { gap: 12, paddingHorizontal: SPACING.lg },
	card: {
		width: 216,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingHorizontal: SPACING.md,
		paddingVertical: 10,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	wideCard: { width: 272 },
	text: { flex: 1 },
}));
