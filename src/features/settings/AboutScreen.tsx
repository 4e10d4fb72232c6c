import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { ScreenProps } from "@/navigation/routes";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { LOGO_PATH, LOGO_VIEW_BOXES } from "@/theme/logo";
import { RADIUS, SPACING } from "@/theme/tokens";
import { expo as appConfig } from "../../../app.json";

export function AboutScreen({ navigation }: ScreenProps<"About">): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	return (
		<Screen>
			<Header title={t("settings.about.title")} />
			<ScrollContent>
				<View style={styles.identity}>
					<View aria-hidden style={styles.logo}>
						<Svg viewBox={LOGO_VIEW_BOXES.icon}>
							<Path d={LOGO_PATH} fill={colors.onFill} fillRule="evenodd" />
						</Svg>
					</View>
					<Text variant="title">{t("common.appName")}</Text>
					<Text tone="muted">{t("settings.about.version", { version: appConfig.version })}</Text>
				</View>
				<Section title={t("settings.about.privacyTitle")}>
					<Text style={styles.statement}>{t("settings.about.privacy")}</Text>
				</Section>
				<Section>
					<Row
						label={t("settings.about.licenses")}
						Icon={ScrollText}
						hasChevron
						onPress={() => navigation.navigate("Licenses")}
					/>
				</Section>
			</ScrollContent>
		</Screen>
	);
}

const useStyles = createThemedStyles((colors) => ({
	identity: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.md },
	logo: {
		width: 96,
		height: 96,
		marginBottom: SPACING.sm,
		borderRadius: RADIUS.control,
		backgroundColor: colors.primary,
	},
	statement: { paddingVertical: SPACING.sm },
}));
