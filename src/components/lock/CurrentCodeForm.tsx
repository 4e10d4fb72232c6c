import { t } from "i18next";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/Text";
import { useBlockCountdown, useCodeLength, useLockActions } from "@/hooks/lock";
import { useCodeRejection } from "@/hooks/useCodeRejection";
import type { AttemptSummary } from "@/services/lock/AttemptLimiter";
import { MIN_CODE_LENGTH } from "@/services/lock/codeHash";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { CodePad, type CodePadProps, MAX_MESSAGE_FONT_SCALE } from "./CodePad";

const FIRST_WARNING_COUNT = 3;

interface CurrentCodeFormProps extends Pick<CodePadProps, "title" | "isStandalone" | "action"> {
	/** Resolves to whether `code` was accepted. */
	onSubmit(code: string): Promise<boolean>;
}

function describeBlock(seconds: number): string {
	return seconds <= 60
		? t("lock.blockedSeconds", { seconds })
		: t("lock.blockedMinutes", { minutes: Math.floor(seconds / 60), seconds: seconds % 60 });
}

function describeFailure({
	failedCount,
	remainingCount,
	remainingBlockMs,
}: AttemptSummary): string {
	if (remainingBlockMs > 0) return describeBlock(Math.ceil(remainingBlockMs / 1000));
	if (failedCount < FIRST_WARNING_COUNT) return t("lock.wrongCode");
	return t("lock.triesLeft", { count: remainingCount });
}

/** Asks for the code that is set, and submits it on the last digit. */
export function CurrentCodeForm({ onSubmit, ...padProps }: CurrentCodeFormProps): ReactElement {
	const lock = useLockActions();
	const codeLength = useCodeLength() ?? MIN_CODE_LENGTH;
	const [code, setCode] = useState("");
	const { errorMessage, shakeStyle, rejectCode, clearError } = useCodeRejection();
	const blockSeconds = useBlockCountdown();
	const isBlocked = blockSeconds > 0;
	// The countdown replaces the error, which would be stale when the block ends.
	if (isBlocked && errorMessage !== null) clearError();
	const message = isBlocked ? describeBlock(blockSeconds) : errorMessage;

	async function submitCode(completeCode: string): Promise<void> {
		try {
			if (await onSubmit(completeCode)) return;
			rejectCode(describeFailure(lock.getAttemptSummary()));
		} catch (error) {
			rejectCode(getErrorMessage(error));
		}
		setCode("");
	}

	function changeCode(newCode: string): void {
		const isSubmitting = code.length >= codeLength;
		if (isSubmitting) return;
		setCode(newCode);
		if (newCode.length === codeLength) void submitCode(newCode);
	}

	return (
		<CodePad
			{...padProps}
			code={code}
			dotCount={codeLength}
			isDisabled={isBlocked}
			shakeStyle={shakeStyle}
			onChangeCode={changeCode}
			message={
				message !== null && (
					<>
						<Text
							role={isBlocked ? "timer" : "alert"}
							tone="error"
							isCentered
							maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
							style={styles.message}
						>
							{message}
						</Text>
						{isBlocked && (
							<Text
								variant="caption"
								tone="muted"
								isCentered
								maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
							>
								{t("lock.blockedHint")}
							</Text>
						)}
					</>
				)
			}
		/>
	);
}

const styles = StyleSheet.create({
	message: { fontVariant: ["tabular-nums"] },
});
