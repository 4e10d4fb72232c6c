import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CopyCheck from "lucide-react-native/icons/copy-check";
import Merge from "lucide-react-native/icons/merge";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DestinationFields } from "@/components/library/DestinationFields";
import { DocumentDateField } from "@/components/library/DocumentDateField";
import { NameField } from "@/components/library/NameField";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useDraftEditor } from "@/hooks/drafts";
import { useDescribeLocation } from "@/hooks/folders";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { NAME_SCHEMAS } from "@/services/library/names";
import type { DocumentDetails, Draft } from "@/services/scan/types";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { formatDay } from "@/utils/format";
import type { SeparateDocument } from "../../hooks/useSeparateDocuments";
import { EntryPages } from "./EntryPages";

interface DocumentEntryProps {
	draft: Draft;
	document: SeparateDocument;
	showsErrors: boolean;
}

/** The pages and the details of one separate document. A press shows the fields of the details. */
export function DocumentEntry({
	draft,
	document: { pages, details, isPending },
	showsErrors,
}: DocumentEntryProps): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const editor = useDraftEditor();
	const { path } = useDescribeLocation()(details.location);
	const [isOpen, setIsOpen] = useState(false);
	const firstIndex = draft.pages.indexOf(pages[0]);
	const nameIssues = NAME_SCHEMAS.document.safeParse(details.name).error?.issues ?? [];
	const date = details.documentDate ? formatDay(details.documentDate) : t("library.fields.today");
	const summary = isPending ? t("scan.separate.reading") : `${date} · ${path}`;
	const hasLargeText = useHasLargeText();
	const isOneRow = pages.length === 1 && !hasLargeText;
	const maxLineCount = hasLargeText ? 4 : 2;
	const Chevron = isOpen ? ChevronUp : ChevronDown;
	if (!isOpen && nameIssues.length > 0) setIsOpen(true);

	function setDetails(changes: Partial<DocumentDetails>, targetPages = [pages[0]]): void {
		editor.setSeparateDetails(
			draft.id,
			targetPages.map(({ id }) => id),
			changes,
		);
	}

	const nameField = {
		state: { value: details.name, meta: { errors: showsErrors ? nameIssues : [] } },
		handleChange: (name: string) => setDetails({ name }),
	};
	return (
		<View style={styles.card}>
			<View style={isOneRow && styles.row}>
				<EntryPages
					pages={pages}
					firstNumber={firstIndex + 1}
					onCutBefore={({ id }) => editor.setContinuesDocument(draft.id, [id], false)}
				/>
				<Touchable
					aria-label={`${details.name}, ${summary}`}
					aria-expanded={isOpen}
					onPress={() => setIsOpen(!isOpen)}
					style={[styles.row, styles.summary, isOneRow && styles.fill]}
				>
					<View style={styles.fill}>
						<Text variant="strong" numberOfLines={maxLineCount}>
							{details.name}
						</Text>
						<Text variant="caption" tone="muted" numberOfLines={maxLineCount}>
							{summary}
						</Text>
					</View>
					<Chevron size={ICON_SIZE.small} color={colors.muted} />
				</Touchable>
			</View>
			{isOpen && (
				<View style={styles.fields}>
					<NameField kind="document" field={nameField} />
					<DestinationFields
						value={details.location}
						onChange={(location) => setDetails({ location })}
					/>
					<DocumentDateField
						value={details.documentDate}
						onChange={(documentDate) => setDetails({ documentDate })}
					/>
					<View>
						<Button
							label={t("scan.separate.placeForAll")}
							Icon={CopyCheck}
							variant="link"
							onPress={() => setDetails({ location: details.location }, draft.pages)}
						/>
						{firstIndex > 0 && (
							<Button
								label={t("scan.separate.join")}
								Icon={Merge}
								variant="link"
								onPress={() => editor.setContinuesDocument(draft.id, [pages[0].id], true)}
							/>
						)}
					</View>
				</View>
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	card: {
		padding: SPACING.md,
		paddingBottom: SPACING.sm,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	summary: { minHeight: TOUCH_SIZE, gap: SPACING.sm },
	fill: { flex: 1 },
	fields: { gap: SPACING.md, paddingTop: SPACING.sm },
}));
