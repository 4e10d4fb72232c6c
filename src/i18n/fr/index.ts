import type { en } from "../en";
import { archive } from "./archive";
import { backup } from "./backup";
import { common } from "./common";
import { importing } from "./importing";
import { library } from "./library";
import { lock } from "./lock";
import { pdf } from "./pdf";
import { scan } from "./scan";
import { settings } from "./settings";
import { sharing } from "./sharing";
import { text } from "./text";
import { viewer } from "./viewer";

export const fr: typeof en = {
	archive,
	backup,
	common,
	importing,
	library,
	lock,
	pdf,
	scan,
	settings,
	sharing,
	text,
	viewer,
};
