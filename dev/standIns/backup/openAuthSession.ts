const CLOSED_POLL_INTERVAL_MS = 250;

/** A popup stands in for the system browser. `drive-connected.html` posts its own URL back. */
export function openAuthSession(url: string): Promise<string | null> {
	const popup = window.open(url, "_blank", "popup,width=480,height=640");
	if (!popup) throw new Error("The browser blocked the popup");

	return new Promise((resolve) => {
		const endSession = (returnUrl: string | null): void => {
			clearInterval(closedPoll);
			window.removeEventListener("message", handleMessage);
			popup.close();
			resolve(returnUrl);
		};
		const handleMessage = ({ source, origin, data }: MessageEvent<string>): void => {
			if (source === popup && origin === window.location.origin) endSession(data);
		};
		const closedPoll = setInterval(() => popup.closed && endSession(null), CLOSED_POLL_INTERVAL_MS);
		window.addEventListener("message", handleMessage);
	});
}
