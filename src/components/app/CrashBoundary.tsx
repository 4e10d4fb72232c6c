import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { PropsWithChildren, ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useReportError } from "@/hooks/launch";

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
	const { t } = useTranslation();
	return (
		<Screen>
			<EmptyState
				Icon={TriangleAlert}
				title={t("common.crash.title")}
				message={t("common.crash.message")}
			>
				<Button label={t("common.crash.action")} onPress={() => resetErrorBoundary()} />
			</EmptyState>
		</Screen>
	);
}

/** Reports a render error and offers to remount `children`, which returns to Home. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
	const reportError = useReportError();
	return (
		<ErrorBoundary FallbackComponent={CrashFallback} onError={reportError}>
			{children}
		</ErrorBoundary>
	);
}
