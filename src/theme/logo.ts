export const LOGO_VIEW_BOXES = {
	icon: "18 18 72 72",
	/** The logo stays inside the central circle of diameter 66 that every Android mask shows. */
	adaptive: "0 0 108 108",
};

/** A leaf with three lines of text, for the even-odd fill rule. */
export const LOGO_PATH = [
	"M73.5 31.5a3 3 0 0 1 3 3V52a21 21 0 0 1-21 21H38l-3.5 3.5a2.1 2.1 0 0 1-3-3L35 70V52.5a21 21 0 0 1 21-21Z",
	"M52 41.5h15a2 2 0 0 1 0 4H52a2 2 0 0 1 0-4Z",
	"M45 50.2h21a2 2 0 0 1 0 4H45a2 2 0 0 1 0-4Z",
	"M45 59h12a2 2 0 0 1 0 4H45a2 2 0 0 1 0-4Z",
].join("");
