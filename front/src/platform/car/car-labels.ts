import type { CarLabels } from "@cratewell/state/car/browse-item";
import { t } from "i18next";

export function createCarLabels(): CarLabels {
	return {
		...t("car", { returnObjects: true }),
		formatSongCount: (count) => t("common.songCount", { count }),
	};
}
