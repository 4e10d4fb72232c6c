import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Panel } from "./Panel";
import { Text } from "./Text";

interface PromptCardProps extends PropsWithChildren {
	title: string;
	detail: string;
}

/** A panel that suggests the actions in `children`. */
export function PromptCard({ title, detail, children }: PromptCardProps): ReactElement {
	return (
		<Panel>
			<View>
				<Text variant="strong">{title}</Text>
				<Text variant="caption" tone="muted">
					{detail}
				</Text>
			</View>
			{children}
		</Panel>
	);
}
