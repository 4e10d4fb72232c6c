import { StackActions, useNavigation } from "@react-navigation/native";
import Folder from "lucide-react-native/icons/folder";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getCategoryAppearance } from "@/components/library/categoryIcons";
import { IconBadge } from "@/components/ui/IconBadge";
import { Row } from "@/components/ui/Row";
import { useDescribeLocation } from "@/hooks/folders";
import type { DocumentLocation } from "@/services/library/types";
import { SPACING } from "@/theme/tokens";

export function LocationRow({ location }: { location: DocumentLocation }): ReactElement | null {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const describeLocation = useDescribeLocation();
	const { category, folder } = describeLocation(location);
	if (!category) return null;

	const { name, documentCount } = folder ?? category;
	const { Icon, tint } = getCategoryAppearance(category.icon);
	const countText = t("common.documentCount", { count: documentCount });
	const details = folder ? [category.name, countText] : [countText];
	return (
		<Row
			aria-label={[name, ...details].join(", ")}
			accessibilityHint={undefined}
			label={name}
			detail={details.join(" · ")}
			leading={<IconBadge Icon={folder ? Folder : Icon} tint={tint} size={44} />}
			hasChevron
			onPress={() => navigation.dispatch(StackActions.push("Location", location))}
			style={styles.row}
		/>
	);
}

const styles = StyleSheet.create({
	row: { marginHorizontal: SPACING.lg },
});
