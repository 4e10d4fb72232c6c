import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a Google address on iOS, from its first use on.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOnline(): Promise<boolean> {
	const { isConnected } = await NetInfo.refresh();
	// Null means unknown, and the request then decides.
	return isConnected !== false;
}
