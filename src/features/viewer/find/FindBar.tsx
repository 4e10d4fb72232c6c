import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { BackButton } from "@/components/ui/BackButton";
import { IconButton } from "@/components/ui/IconButton";
import { LinkButton } from "@/components/ui/LinkButton";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { MAX_SEARCH_LENGTH, parseTextQuery } from "@/services/text/search/textQuery";
import { ICON_BUTTON_MARGIN, SPACING } from "@/theme/tokens";
import type { Find } from "../hooks/useFind";

const STEPS = [
	{ offset: -1, labelKey: "text.find.previous", Icon: ChevronUp },
	{ offset: 1, labelKey: "text.find.next", Icon: ChevronDown },
] as const;

/** Takes the position of the header. */
export function FindBar({ find }: { find: Find }): ReactElement {
	const { t } = useTranslation();
	const { searchText, status, matches, currentIndex } = find;

	function describeStatus(): string {
		const currentMatch = matches.at(currentIndex);
		if (status === "switchedOff") return t("text.switchedOff");
		if (currentMatch) {
			return t("text.find.position", {
				matchNumber: currentIndex + 1,
				matchCount: matches.length,
				pageNumber: currentMatch.pageIndex + 1,
			});
		}
		if (status === "reading") return t("text.reading");
		return status === "done" && parseTextQuery(searchText).length > 0 ? t("text.find.noMatch") : "";
	}

	function stepMatch(offset: 1 | -1): void {
		Keyboard.dismiss();
		find.stepMatch(offset);
	}

	return (
		<View style={styles.bar}>
			<View style={[styles.row, styles.fieldRow]}>
				<BackButton />
				<View style={styles.field}>
					<TextInput
						label={t("text.find.label")}
						placeholder={t("text.find.placeholder")}
						value={searchText}
						onChangeText={find.setSearchText}
						maxLength={MAX_SEARCH_LENGTH}
						maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
						autoFocus={searchText === ""}
						autoCapitalize="none"
						autoCorrect={false}
						returnKeyType="search"
					/>
				</View>
				<LinkButton label={t("text.find.close")} onPress={find.close} />
			</View>
			<View style={styles.row}>
				<Text
					aria-live="polite"
					variant="caption"
					tone="muted"
					maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
					style={styles.status}
				>
					{describeStatus()}
				</Text>
				{STEPS.map(({ offset, labelKey, Icon }) => (
					<IconButton
						key={offset}
						label={t(labelKey)}
						Icon={Icon}
						isRepeatable
						disabled={matches.length === 0}
						onPress={() => stepMatch(offset)}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { paddingHorizontal: ICON_BUTTON_MARGIN, paddingTop: SPACING.sm },
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	fieldRow: { paddingRight: SPACING.sm },
	field: { flex: 1, marginRight: SPACING.sm },
	status: { flex: 1, paddingLeft: ICON_BUTTON_MARGIN },
});
