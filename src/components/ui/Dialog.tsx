import * as DialogPrimitive from "@rn-primitives/dialog";
import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import { COLORS, RADIUS, SPACING } from "@/constants/theme";
import { Overlay } from "./OverlayHost";
import { Text } from "./Text";

export interface DialogProps extends PropsWithChildren {
	title: string;
	message?: string;
	onClose(): void;
}

/**
 * A dialog that is open while it is mounted. A press outside does not close it, so typed text is
 * not lost by accident. `children` render in a portal one commit after their parent, so a text
 * field and its state must be in the same child component.
 */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
	return (
		<Overlay>
			<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
				<ScrollView
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={styles.scrollContent}
				>
					<SafeAreaView style={styles.safeArea}>
						<DialogPrimitive.Root open onOpenChange={onClose} style={styles.frame}>
							<DialogPrimitive.Content
								onInteractOutside={(event) => event.preventDefault()}
								style={styles.dialog}
							>
								<DialogPrimitive.Title asChild>
									<Text role="heading" variant="heading">
										{title}
									</Text>
								</DialogPrimitive.Title>
								{message !== undefined && (
									<DialogPrimitive.Description asChild>
										<Text tone="muted">{message}</Text>
									</DialogPrimitive.Description>
								)}
								{children}
							</DialogPrimitive.Content>
						</DialogPrimitive.Root>
					</SafeAreaView>
				</ScrollView>
			</KeyboardAvoidingView>
		</Overlay>
	);
}

const styles = StyleSheet.create({
	scrim: { flex: 1, backgroundColor: COLORS.scrim },
	scrollContent: { flexGrow: 1 },
	safeArea: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACING.md },
	frame: { width: "100%", maxWidth: 400 },
	dialog: {
		gap: SPACING.md,
		padding: SPACING.lg,
		borderRadius: RADIUS.control,
		backgroundColor: COLORS.sheet,
	},
});
