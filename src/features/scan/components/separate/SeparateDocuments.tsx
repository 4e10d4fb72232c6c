import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { InertView } from "@/components/ui/InertView";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RadioSegments } from "@/components/ui/RadioSegments";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useDraftEditor } from "@/hooks/drafts";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { NAME_SCHEMAS } from "@/services/library/names";
import type { DocumentDetails, Draft } from "@/services/scan/types";
import { SPACING } from "@/theme/tokens";
import { useSeparateDocuments } from "../../hooks/useSeparateDocuments";
import { type SaveState, SaveStatus } from "../SaveStatus";
import { DocumentEntry } from "./DocumentEntry";

interface SeparateDocumentsProps {
	draft: Draft;
	/** For a document whose first page suggests nothing. */
	defaults: DocumentDetails;
	saveState: SaveState;
	onBack(): void;
	onSubmit(details: DocumentDetails[]): void;
}

/** Cuts a draft into documents, each with its own name, date and place. */
export function SeparateDocuments({
	draft,
	defaults,
	saveState,
	onBack,
	onSubmit,
}: SeparateDocumentsProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const editor = useDraftEditor();
	const documents = useSeparateDocuments(draft, defaults);
	const [showsErrors, setShowsErrors] = useState(false);
	/** Whether Save was pressed while pages were still being read. */
	const [isWaiting, setIsWaiting] = useState(false);
	const readCount = documents.filter(({ isPending }) => !isPending).length;
	const isReading = readCount < documents.length;
	const pageIds = draft.pages.map(({ id }) => id);
	const cutMode = documents.length === pageIds.length ? "eachPage" : "chosen";
	useHardwareBack(onBack, !saveState.isSaving);

	function submitDocuments({ waitsForReading }: { waitsForReading: boolean }): void {
		const isValid = documents.every(
			({ details }) => NAME_SCHEMAS.document.safeParse(details.name).success,
		);
		setShowsErrors(!isValid);
		setIsWaiting(isValid && waitsForReading);
		if (isValid && !waitsForReading) onSubmit(documents.map(({ details }) => details));
	}

	const submitAfterReading = useEffectEvent(() => submitDocuments({ waitsForReading: false }));
	useEffect(() => {
		if (isWaiting && !isReading) submitAfterReading();
	}, [isWaiting, isReading]);
	// The save must not start behind the question whether to leave.
	useEffect(() => navigation.addListener("beforeRemove", () => setIsWaiting(false)), [navigation]);

	const footer = (
		<>
			<SaveStatus draft={draft} {...saveState} />
			{isWaiting && (
				<ProgressBar label={t("scan.separate.waiting")} fraction={readCount / documents.length} />
			)}
			<Button
				label={t(isWaiting ? "scan.separate.saveNow" : "common.save")}
				variant={isWaiting ? "secondary" : "primary"}
				isBusy={saveState.isSaving}
				onPress={() => submitDocuments({ waitsForReading: isReading && !isWaiting })}
			/>
		</>
	);
	const backButton = <IconButton label={t("common.back")} Icon={ArrowLeft} onPress={onBack} />;
	return (
		<Screen>
			<Header
				title={t("common.documentCount", { count: documents.length })}
				leading={saveState.isSaving ? undefined : backButton}
			/>
			<ScrollContent footer={footer}>
				<InertView isInert={saveState.isSaving || isWaiting} style={styles.entries}>
					<RadioSegments
						label={t("scan.separate.cuts")}
						options={{ eachPage: t("scan.separate.eachPage"), chosen: t("scan.separate.chosen") }}
						value={cutMode}
						onChange={(mode) =>
							mode !== cutMode && editor.setContinuesDocument(draft.id, pageIds, mode === "chosen")
						}
					/>
					{documents.map((document) => (
						<DocumentEntry
							key={document.pages[0].id}
							draft={draft}
							document={document}
							showsErrors={showsErrors}
						/>
					))}
				</InertView>
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	entries: { gap: SPACING.md },
});
