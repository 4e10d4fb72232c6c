/** The `returnUrl` with which the backup server reopens the phone app. */
export const APP_RETURN_URL = "leafkeep://drive-connected";
