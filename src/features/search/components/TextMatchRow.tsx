import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { type DocumentItemProps, DocumentRow } from "@/components/library/DocumentRow";
import { Text } from "@/components/ui/Text";
import type { TextMatch } from "@/services/text/search/SearchService";
import type { TextQuery } from "@/services/text/search/textQuery";
import { createSnippet } from "@/services/text/search/wordMatches";
import { FONTS } from "@/theme/tokens";

interface TextMatchRowProps extends Omit<DocumentItemProps, "document"> {
	match: TextMatch;
	query: TextQuery;
	searchText: string;
	path: string;
}

export function TextMatchRow({
	match,
	query,
	searchText,
	...rowProps
}: TextMatchRowProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { document, pageIndex } = match;
	const pageLabel = t("text.search.page", { pageNumber: pageIndex + 1 });
	const segments = createSnippet(match.text, query);
	return (
		<DocumentRow
			{...rowProps}
			document={document}
			onOpen={() =>
				navigation.navigate("Viewer", { documentId: document.id, pageIndex, findText: searchText })
			}
			spokenSnippet={segments.map(({ text }) => text).join("")}
			snippet={
				<Text variant="caption" numberOfLines={2}>
					{document.pageCount > 1 && `${pageLabel} · `}
					{segments.map(({ text, isMatch, wordIndex }) =>
						isMatch ? (
							<Text key={wordIndex} variant="caption" tone="link" style={styles.match}>
								{text}
							</Text>
						) : (
							text
						),
					)}
				</Text>
			}
		/>
	);
}

const styles = StyleSheet.create({
	match: { fontFamily: FONTS.bold },
});
