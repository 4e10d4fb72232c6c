import { useNavigation } from "@react-navigation/native";

/** Returns a function that closes this screen. */
export function useGoBack(): () => void {
	const navigation = useNavigation();
	return () => {
		// The second tap of a double tap would also close the screen below.
		if (navigation.isFocused()) navigation.goBack();
	};
}
