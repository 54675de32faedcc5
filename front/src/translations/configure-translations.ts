import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { account } from "./en/account";
import { auth } from "./en/auth";
import { car } from "./en/car";
import { common } from "./en/common";
import { downloads } from "./en/downloads";
import { editing } from "./en/editing";
import { library } from "./en/library";
import { player } from "./en/player";
import { uploads } from "./en/uploads";

const english = {
	account,
	auth,
	car,
	common,
	downloads,
	editing,
	library,
	player,
	uploads,
};

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof english };
	}
}

export function configureTranslations(): void {
	i18next.use(initReactI18next).init({
		lng: "en",
		resources: { en: { translation: english } },
		initAsync: false,
		// React escapes text itself.
		interpolation: { escapeValue: false },
	});
}
