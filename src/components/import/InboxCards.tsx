import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { PromptCard } from "@/components/ui/PromptCard";
import { useDiscardImport, useInboxBatches } from "@/hooks/imports";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { InboxBatch } from "@/services/import/Inbox";

function InboxCard({ batch: { id, files } }: { batch: InboxBatch }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const discardImport = useDiscardImport();
	const [overlay, openOverlay] = useOverlay();
	const description = t("importing.inbox.files", { count: files.length, fileName: files[0].name });

	function confirmDiscard(): void {
		openOverlay(ConfirmDialog, {
			title: t("importing.inbox.discardTitle"),
			message: t("importing.leave.message"),
			confirmLabel: t("importing.inbox.discard"),
			isDestructive: true,
			onConfirm: () => discardImport(id),
		});
	}

	return (
		<PromptCard title={t("importing.inbox.title")} detail={description}>
			<ButtonRow>
				<Button
					label={t("importing.inbox.resume")}
					accessibilityHint={description}
					onPress={() => navigation.navigate("Import", { batchId: id })}
				/>
				<Button
					label={t("importing.inbox.discard")}
					accessibilityHint={description}
					variant="secondary"
					onPress={confirmDiscard}
				/>
			</ButtonRow>
			{overlay}
		</PromptCard>
	);
}

/** Offers to resume each import that was interrupted. */
export function InboxCards(): ReactElement[] {
	return useInboxBatches().map((batch) => <InboxCard key={batch.id} batch={batch} />);
}
