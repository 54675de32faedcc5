import type { CarLabels } from "@cratewell/state/car/browse-item";
import { t } from "i18next";
import { formatSongCount } from "~/translations/cached-text";

export function createCarLabels(): CarLabels {
	return {
		...t("car", { returnObjects: true }),
		formatSongCount,
	};
}
