import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import type { ConnectionType } from "./types";

// By default NetInfo polls a Google address on iOS, from its first use on.
NetInfo.configure({ reachabilityShouldRun: () => false });

function getConnectionType({ isConnected, type, details }: NetInfoState): ConnectionType {
	// Null means unknown, and the request then decides.
	if (isConnected === false) return "none";
	// Android marks a hotspot, and a VPN over mobile data, as expensive.
	return type === "cellular" || details?.isConnectionExpensive ? "metered" : "unmetered";
}

export async function isOnline(): Promise<boolean> {
	return getConnectionType(await NetInfo.refresh()) !== "none";
}

export function subscribeToConnection(listener: (connectionType: ConnectionType) => void): void {
	NetInfo.addEventListener((state) => listener(getConnectionType(state)));
}
