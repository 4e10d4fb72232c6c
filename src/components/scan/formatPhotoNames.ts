import { t } from "i18next";

const MAX_NAME_COUNT = 5;

/** For example "a.jpg, b.jpg", or five names and "and 3 more". */
export function formatPhotoNames(allNames: string[]): string {
	const names = allNames.slice(0, MAX_NAME_COUNT).join(", ");
	const count = allNames.length - MAX_NAME_COUNT;
	return count > 0 ? t("scan.photos.namesAndMore", { names, count }) : names;
}
