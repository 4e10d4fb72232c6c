import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { useResetApp, useResetDocumentCount } from "../hooks/useReset";
import { ResetSummary } from "./ResetSummary";

const CONFIRMATION_WORD = "DELETE";

/** Says what a reset deletes, and starts it after a typed confirmation. */
export function ResetForm({ onClose }: { onClose(): void }): ReactElement {
	const { t } = useTranslation();
	const documentCount = useResetDocumentCount();
	const resetApp = useResetApp();
	const [confirmation, setConfirmation] = useState("");
	const isConfirmed = confirmation.trim() === CONFIRMATION_WORD;
	const hasWrongCase = !isConfirmed && confirmation.trim().toUpperCase() === CONFIRMATION_WORD;
	useHardwareBack(onClose);

	const footer = (
		<>
			<TextField
				label={t("lock.reset.confirmationLabel", { word: CONFIRMATION_WORD })}
				errorMessage={
					hasWrongCase ? t("lock.reset.caseHint", { word: CONFIRMATION_WORD }) : undefined
				}
				autoCapitalize="characters"
				autoCorrect={false}
				value={confirmation}
				onChangeText={setConfirmation}
			/>
			<Button
				label={t("lock.reset.action")}
				variant="destructive"
				disabled={!isConfirmed || documentCount.isPending}
				onPress={resetApp}
			/>
		</>
	);
	return (
		<>
			<Header
				title={t("lock.reset.title")}
				leading={<IconButton label={t("common.back")} Icon={ArrowLeft} onPress={onClose} />}
			/>
			<ScrollContent footer={footer}>
				<Text tone="muted">{t("lock.reset.explanation")}</Text>
				{!documentCount.isPending && <ResetSummary documentCount={documentCount.data} />}
			</ScrollContent>
		</>
	);
}
