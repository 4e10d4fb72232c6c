import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { useAcceptRecoveryKey, useEncryptionState } from "../../hooks/encryption";

// Latin letters and digits whatever the language. Android's keyboard also learns nothing from it.
const KEYBOARD_TYPE = Platform.select({
	android: "visible-password",
	ios: "ascii-capable",
} as const);

interface RecoveryKeyFormProps {
	keyId: string;
	onAccept(): void;
}

export function RecoveryKeyForm({ keyId, onAccept }: RecoveryKeyFormProps): ReactElement {
	const { t } = useTranslation();
	const { isEnabled } = useEncryptionState();
	const [text, setText] = useState("");
	const acceptance = useAcceptRecoveryKey(keyId);
	const submitKey = (): void => acceptance.mutate(text, { onSuccess: () => onAccept() });

	function changeText(newText: string): void {
		acceptance.reset();
		setText(newText);
	}

	return (
		<ScrollContent
			footer={
				<Button
					label={t("archive.encryption.open")}
					isBusy={acceptance.isPending}
					onPress={submitKey}
				/>
			}
		>
			<Text role="heading" variant="heading">
				{t("archive.encryption.promptTitle")}
			</Text>
			<Text tone="muted">{t("archive.encryption.promptMessage")}</Text>
			<TextField
				label={t("archive.encryption.key")}
				value={text}
				errorMessage={acceptance.error ? getErrorMessage(acceptance.error) : undefined}
				// One line cannot show the whole key.
				multiline
				blurOnSubmit
				maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
				autoFocus
				autoCapitalize="characters"
				autoCorrect={false}
				spellCheck={false}
				keyboardType={KEYBOARD_TYPE}
				returnKeyType="done"
				onChangeText={changeText}
				onSubmitEditing={submitKey}
			/>
			<Text variant="caption" tone="muted">
				{t("archive.encryption.promptHint")}
				{!isEnabled && ` ${t("archive.encryption.promptAdopts")}`}
			</Text>
		</ScrollContent>
	);
}
