import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

// Most reads end sooner, and a spinner would only flicker.
const SPINNER_DELAY_MS = 250;

export function LoadingState(): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
		return () => clearTimeout(timer);
	}, []);
	return (
		<View style={styles.loading}>
			{isSpinnerVisible && (
				<ActivityIndicator aria-label={t("common.loading")} size="large" color={colors.muted} />
			)}
		</View>
	);
}

interface PendingStateProps {
	query: { error: unknown; refetch(): unknown };
}

/** Takes the position of data that `query` does not have yet: a spinner, or its error and Retry. */
export function PendingState({ query }: PendingStateProps): ReactElement {
	const { t } = useTranslation();
	if (!query.error) return <LoadingState />;
	return (
		<EmptyState Icon={CircleAlert} title={getErrorMessage(query.error)}>
			<Button label={t("common.retry")} onPress={() => query.refetch()} />
		</EmptyState>
	);
}

const styles = StyleSheet.create({
	loading: { flex: 1, justifyContent: "center", padding: SPACING.lg },
});
