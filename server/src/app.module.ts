import { type DynamicModule, Module } from "@nestjs/common";
import { AccountModule } from "./account/account.module";
import { ArtworkModule } from "./artwork/artwork.module";
import { AuthModule } from "./auth/auth.module";
import { createBillingModule } from "./billing/billing.module";
import type { ReceiptVerifier } from "./billing/receipt-verifier";
import { DatabaseModule } from "./database/database.module";
import { DiagnosticsModule } from "./diagnostics/diagnostics.module";
import { ExportModule } from "./export/export.module";
import { HealthModule } from "./health/health.module";
import { IngestModule } from "./ingest/ingest.module";
import { JobModule } from "./jobs/job.module";
import { MixModule } from "./mix/mix.module";
import { OperatorModule } from "./operator/operator.module";
import { PlaybackModule } from "./playback/playback.module";
import { PlaylistModule } from "./playlist/playlist.module";
import { QuotaModule } from "./quota/quota.module";
import { SearchModule } from "./search/search.module";
import type { Settings } from "./settings/settings";
import { createSettingsModule } from "./settings/settings.module";
import { SignedUrlModule } from "./signed-url/signed-url.module";
import { SigningModule } from "./signing/signing.module";
import { StorageModule } from "./storage/storage.module";
import { StreamModule } from "./stream/stream.module";
import { SyncModule } from "./sync/sync.module";
import { TrackModule } from "./track/track.module";
import { UploadModule } from "./upload/upload.module";
import { UserModule } from "./user/user.module";

/** What an entry point hands to the server. */
export interface ServerServices {
	settings: Settings;
	receiptVerifiers: readonly ReceiptVerifier[];
}

@Module({
	imports: [
		JobModule,
		DatabaseModule,
		SigningModule,
		StorageModule,
		UserModule,
		QuotaModule,
		SignedUrlModule,
		AccountModule,
		ArtworkModule,
		AuthModule,
		DiagnosticsModule,
		ExportModule,
		HealthModule,
		IngestModule,
		MixModule,
		OperatorModule,
		PlaybackModule,
		PlaylistModule,
		SearchModule,
		StreamModule,
		SyncModule,
		TrackModule,
		UploadModule,
	],
})
class AppModule {}

export function createAppModule({
	settings,
	receiptVerifiers,
}: ServerServices): DynamicModule {
	return {
		module: AppModule,
		imports: [
			createSettingsModule(settings),
			createBillingModule(receiptVerifiers),
		],
	};
}
