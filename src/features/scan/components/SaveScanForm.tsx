import { useForm } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod/v3";
import { DestinationFields } from "@/components/library/DestinationFields";
import { NameField } from "@/components/library/NameField";
import { Button } from "@/components/ui/Button";
import { InertView } from "@/components/ui/InertView";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useDefaultDestination } from "@/hooks/useDefaultDestination";
import { useServices } from "@/hooks/useServices";
import { NAME_SCHEMAS } from "@/services/library/names";
import type { DocumentLocation } from "@/services/library/types";
import type { DocumentDetails } from "@/services/scan/DraftSaver";
import type { Draft } from "@/services/scan/types";
import { SPACING } from "@/theme/tokens";
import { usePageActions } from "../hooks/usePageActions";
import { PagesSummary } from "./PagesSummary";
import { RenderProgress } from "./RenderProgress";
import { PageStrip } from "./strip/PageStrip";

const FORM_SCHEMA = z.object({
	name: NAME_SCHEMAS.document,
	location: z.custom<DocumentLocation | null>().refine((location) => location !== null),
});

interface SaveScanFormProps {
	draft: Draft;
	isSaving: boolean;
	onAddPage(): void;
	onSubmit(details: DocumentDetails): void;
}

export function SaveScanForm({
	draft,
	isSaving,
	onAddPage,
	onSubmit,
}: SaveScanFormProps): ReactElement {
	const { t } = useTranslation();
	const { editor } = useServices().scan;
	const { overlay, editPage, confirmRemoval, openMenu } = usePageActions(draft);
	const form = useForm({
		defaultValues: { name: draft.name, location: useDefaultDestination(draft.location) },
		validators: { onSubmit: FORM_SCHEMA },
		// The draft keeps the entered values over a crash.
		listeners: { onChange: ({ formApi }) => editor.setDetails(draft.id, formApi.state.values) },
		onSubmit: ({ value }) => onSubmit(FORM_SCHEMA.parse(value)),
	});
	const hasPages = draft.pages.length > 0;

	const footer = (
		<>
			{isSaving && <RenderProgress pages={draft.pages} />}
			<Button
				label={t("common.save")}
				isBusy={isSaving}
				disabled={!hasPages}
				onPress={() => form.handleSubmit()}
			/>
		</>
	);
	return (
		<ScrollContent footer={footer}>
			<InertView isInert={isSaving} style={[styles.pages, isSaving && styles.locked]}>
				<PageStrip
					draft={draft}
					onPressPage={(page) => (page.hasFailed ? editPage(page) : openMenu(page))}
					onRemovePage={confirmRemoval}
					onAddPage={onAddPage}
				/>
				<PagesSummary pages={draft.pages} />
			</InertView>
			<InertView isInert={isSaving} style={[styles.fields, isSaving && styles.locked]}>
				<form.Field name="name">
					{(field) => <NameField kind="document" field={field} />}
				</form.Field>
				<form.Field name="location">
					{({ state, handleChange }) => (
						<DestinationFields
							value={state.value}
							hasError={!state.meta.isValid}
							onChange={handleChange}
						/>
					)}
				</form.Field>
			</InertView>
			{overlay}
		</ScrollContent>
	);
}

const styles = StyleSheet.create({
	pages: { marginHorizontal: -SPACING.lg },
	fields: { gap: SPACING.md },
	locked: { pointerEvents: "none" },
});
