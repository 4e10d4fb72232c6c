import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ResumeCard } from "@/components/ui/ResumeCard";
import { useDiscardImport, useInboxBatches } from "@/hooks/imports";
import type { InboxBatch } from "@/services/import/Inbox";

function InboxCard({ batch: { id, files } }: { batch: InboxBatch }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const discardImport = useDiscardImport();
	return (
		<ResumeCard
			title={t("importing.inbox.title")}
			detail={t("importing.inbox.files", { count: files.length, fileName: files[0].name })}
			resumeLabel={t("importing.inbox.resume")}
			discardLabel={t("importing.inbox.discard")}
			confirmation={{
				title: t("importing.inbox.discardTitle"),
				message: t("importing.leave.message"),
			}}
			onResume={() => navigation.navigate("Import", { batchId: id })}
			onDiscard={() => discardImport(id)}
		/>
	);
}

/** Offers to resume each import that was interrupted. */
export function InboxCards(): ReactElement[] {
	return useInboxBatches().map((batch) => <InboxCard key={batch.id} batch={batch} />);
}
