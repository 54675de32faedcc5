import { type DynamicModule, Module } from "@nestjs/common";
import { SETTINGS, type Settings } from "./settings";

@Module({})
class SettingsModule {}

export function createSettingsModule(settings: Settings): DynamicModule {
	return {
		module: SettingsModule,
		global: true,
		providers: [{ provide: SETTINGS, useValue: settings }],
		exports: [SETTINGS],
	};
}
