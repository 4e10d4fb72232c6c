import Archive from "lucide-react-native/icons/archive";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatBackupContent, formatBackupTime } from "@/components/backup/formatBackup";
import { IconButton } from "@/components/ui/IconButton";
import { Row, type RowProps } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useBackupSettings } from "@/hooks/backups";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import type { BackupSummary } from "@/services/backup/apiContract";
import { type BackupChain, hasLostSource, summarizePoint } from "@/services/backup/chains";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE, SPACING, TOUCH_SIZE } from "@/theme/tokens";

interface BackupChainRowsProps {
	chain: BackupChain;
	onSelect(backup: BackupSummary): void;
	onOpenMenu(): void;
}

interface PointRowProps extends Pick<RowProps, "hasChevron" | "style"> {
	chain: BackupChain;
	point: BackupSummary;
	/** Names the phone, in the row of the chain's newest point. */
	origin?: string;
	onSelect(backup: BackupSummary): void;
}

function PointRow({ chain, point, origin, onSelect, ...rowProps }: PointRowProps): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const hasLargeText = useHasLargeText();
	const label = formatBackupTime(point.createdAt);
	const summary = summarizePoint(point, chain.points);
	const count = point.incompleteDocumentCount;
	const warnings = [
		hasLostSource(point, chain.points) && t("backup.list.lostSource"),
		count && t("backup.list.lacksPages", { count }),
	].filter(Boolean);
	const details = [formatBackupContent(summary), origin, ...warnings].filter(Boolean);
	const [Icon, iconColor] =
		warnings.length > 0 ? [TriangleAlert, colors.warning] : [Archive, colors.muted];
	const hasIcon = origin !== undefined && !hasLargeText;
	return (
		<Row
			aria-label={[label, ...details].join(", ")}
			accessibilityHint={undefined}
			label={label}
			detail={details.join("\n")}
			leading={hasIcon && <Icon size={ICON_SIZE.regular} color={iconColor} />}
			onPress={() => onSelect(summary)}
			{...rowProps}
		/>
	);
}

/** The newest point of one backup, and on request its earlier points. */
export function BackupChainRows({
	chain,
	onSelect,
	onOpenMenu,
}: BackupChainRowsProps): ReactElement {
	const { t } = useTranslation();
	const [{ installationId }] = useBackupSettings();
	const [isExpanded, setIsExpanded] = useState(false);
	const hasLargeText = useHasLargeText();
	const [newest, ...earlierPoints] = chain.points;
	const phoneName = newest.deviceName ?? t("backup.list.unnamedPhone");
	const tags = [
		newest.installationId === installationId
			? t("backup.list.thisPhone", { phoneName })
			: phoneName,
		newest.isEncrypted && t("backup.list.encrypted"),
		chain.full?.isKept && t("backup.list.kept"),
	];
	return (
		<View>
			<View style={styles.newest}>
				<PointRow
					chain={chain}
					point={newest}
					origin={tags.filter(Boolean).join(" · ")}
					onSelect={onSelect}
					style={styles.newestRow}
				/>
				<IconButton
					label={t("backup.list.moreActions", { time: formatBackupTime(newest.createdAt) })}
					Icon={EllipsisVertical}
					tone="muted"
					onPress={() => onOpenMenu()}
				/>
			</View>
			{earlierPoints.length > 0 && (
				<View style={!hasLargeText && styles.indented}>
					<Touchable
						aria-expanded={isExpanded}
						onPress={() => setIsExpanded(!isExpanded)}
						style={styles.expander}
					>
						<Text variant="label" tone="link">
							{t(isExpanded ? "backup.list.hideEarlier" : "backup.list.showEarlier", {
								count: earlierPoints.length,
							})}
						</Text>
					</Touchable>
					{isExpanded &&
						earlierPoints.map((point) => (
							<PointRow key={point.id} chain={chain} point={point} hasChevron onSelect={onSelect} />
						))}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	newest: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm },
	newestRow: { flex: 1 },
	indented: { paddingLeft: ICON_SIZE.regular + SPACING.md },
	expander: { minHeight: TOUCH_SIZE, justifyContent: "center" },
});
