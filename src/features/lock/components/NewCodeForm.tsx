import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { CodePad, MAX_MESSAGE_FONT_SCALE } from "@/components/lock/CodePad";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useCodeRejection } from "@/hooks/useCodeRejection";
import { MAX_CODE_LENGTH, MIN_CODE_LENGTH } from "@/services/lock/codeHash";
import { getErrorMessage } from "@/utils/getErrorMessage";

/** Asks for a new code twice. */
export function NewCodeForm({ onSubmit }: { onSubmit(code: string): Promise<void> }): ReactElement {
	const { t } = useTranslation();
	const [code, setCode] = useState("");
	const [firstEntry, setFirstEntry] = useState<string | null>(null);
	const { errorMessage, shakeStyle, rejectCode, clearError } = useCodeRejection();
	const [isSubmitted, setIsSubmitted] = useState(false);

	function restartEntry(message: string): void {
		setCode("");
		setFirstEntry(null);
		setIsSubmitted(false);
		rejectCode(message);
	}

	function changeCode(newCode: string): void {
		setCode(newCode.slice(0, MAX_CODE_LENGTH));
		clearError();
	}

	function confirmEntry(): void {
		if (firstEntry === null) {
			setFirstEntry(code);
			setCode("");
			AccessibilityInfo.announceForAccessibility(t("lock.repeatCode"));
		} else if (code === firstEntry) {
			setIsSubmitted(true);
			onSubmit(code).catch((error) => restartEntry(getErrorMessage(error)));
		} else {
			restartEntry(t("lock.mismatch"));
		}
	}

	return (
		<CodePad
			title={t(firstEntry === null ? "lock.chooseCode" : "lock.repeatCode")}
			code={code}
			dotCount={Math.max(code.length, firstEntry?.length ?? MIN_CODE_LENGTH)}
			shakeStyle={shakeStyle}
			onChangeCode={changeCode}
			message={
				errorMessage === null ? (
					<Text tone="muted" isCentered maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}>
						{t("lock.noRecovery")}
					</Text>
				) : (
					<Text role="alert" tone="error" isCentered maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}>
						{errorMessage}
					</Text>
				)
			}
			action={
				<Button
					label={t("lock.confirm")}
					disabled={code.length < MIN_CODE_LENGTH}
					isBusy={isSubmitted}
					onPress={confirmEntry}
				/>
			}
		/>
	);
}
