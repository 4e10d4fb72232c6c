import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useServices } from "@/hooks/useServices";

export function CancelJobButton(): ReactElement {
	const { t } = useTranslation();
	const { jobs } = useServices().backup;
	const cancellation = useMutation({ mutationFn: () => jobs.cancelJob() });
	return (
		<Button
			label={t("common.cancel")}
			variant="secondary"
			isBusy={cancellation.isPending}
			onPress={() => cancellation.mutate()}
		/>
	);
}
