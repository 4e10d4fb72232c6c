import FileLock from "lucide-react-native/icons/file-lock";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { SPACING } from "@/theme/tokens";

const ERROR_AND_BUTTON_HEIGHT = 96;

interface PasswordFormProps {
	title?: string;
	wasPasswordWrong: boolean;
	onSubmit(password: string): void;
}

export function PasswordForm({
	title,
	wasPasswordWrong,
	onSubmit,
}: PasswordFormProps): ReactElement {
	const { t } = useTranslation();
	const hasLargeText = useHasLargeText();
	const [password, setPassword] = useState("");
	return (
		<ScrollContent keyboardClearance={ERROR_AND_BUTTON_HEIGHT}>
			<View style={styles.heading}>
				{!hasLargeText && <IconBadge Icon={FileLock} tint="link" size={48} />}
				<Text variant="strong" style={styles.title}>
					{title ?? t("viewer.password.title")}
				</Text>
			</View>
			<TextField
				label={t("viewer.password.label")}
				value={password}
				onChangeText={setPassword}
				errorMessage={wasPasswordWrong && password === "" ? t("viewer.password.wrong") : undefined}
				secureTextEntry
				autoFocus
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="go"
				onSubmitEditing={() => password !== "" && onSubmit(password)}
			/>
			<Button
				label={t("viewer.password.submit")}
				disabled={password === ""}
				onPress={() => onSubmit(password)}
			/>
		</ScrollContent>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginTop: SPACING.sm },
	title: { flex: 1 },
});
