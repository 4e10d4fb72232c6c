import { Mutex } from "async-mutex";
import { clearSharedPayloads } from "expo-sharing";
import { AppState, Linking, type NativeEventSubscription, Platform } from "react-native";
import { deleteOpenedFiles, takeOpenedFiles } from "./openedFiles";
import { deliverSharedFiles } from "./sharedFiles";
import type { ReceiveDevice } from "./types";

export const receiveDevice: ReceiveDevice = {
	subscribeToReceivedFiles(copyFiles, onError) {
		const mutex = new Mutex();

		function deliverFiles(): void {
			mutex.runExclusive(async () => copyFiles(takeOpenedFiles())).catch(onError);
			mutex.runExclusive(() => deliverSharedFiles(copyFiles)).catch(onError);
		}

		const subscriptions: NativeEventSubscription[] = [
			Linking.addEventListener("url", deliverFiles),
		];
		// An intent that creates an activity in a running process causes no `url` event.
		if (Platform.OS === "android")
			subscriptions.push(AppState.addEventListener("change", deliverFiles));
		deliverFiles();
		return () => {
			for (const subscription of subscriptions) subscription.remove();
		};
	},
	async deleteReceivedFiles() {
		deleteOpenedFiles();
		clearSharedPayloads();
	},
};
