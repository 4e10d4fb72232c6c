import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { useEncryptionState } from "../hooks/encryption";

/** Renders nothing while encryption is off. */
export function RecoveryKeyRow(): ReactElement | null {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!useEncryptionState().isEnabled) return null;
	return (
		<Row
			label={t("archive.encryption.showKey")}
			Icon={KeyRound}
			hasChevron
			onPress={() => navigation.navigate("RecoveryKey")}
		/>
	);
}
