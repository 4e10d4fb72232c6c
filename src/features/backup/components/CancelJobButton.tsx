import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useServices } from "@/hooks/useServices";

// This button appears where "Back up now" was, so a double tap would otherwise cancel the backup.
const DOUBLE_TAP_INTERVAL_MS = 500;

export function CancelJobButton(): ReactElement {
	const { t } = useTranslation();
	const { jobs } = useServices().backup;
	const cancellation = useMutation({ mutationFn: () => jobs.cancelJob() });
	const [isEnabled, setIsEnabled] = useState(false);

	useEffect(() => {
		const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
		return () => clearTimeout(timer);
	}, []);

	return (
		<Button
			label={t("common.cancel")}
			variant="secondary"
			disabled={!isEnabled}
			isBusy={cancellation.isPending}
			onPress={() => cancellation.mutate()}
		/>
	);
}
