import { Controller, Get } from "@nestjs/common";
import { Database } from "../database/database";
import { ServiceUnavailableException } from "../exceptions/outage";
import { Endpoint } from "../http/route.decorators";
import { Storage } from "../storage/storage";

/** Clients probe this route, and a store bills each request. */
const STORAGE_CHECK_INTERVAL_MS = 1_000;

@Controller("health")
export class HealthController {
	private storageCheckedAt = 0;

	constructor(
		private readonly database: Database,
		private readonly storage: Storage,
	) {}

	@Get()
	@Endpoint({
		summary:
			"Check that the server, its database and its storage are ready",
		status: 204,
		isPublic: true,
	})
	async checkHealth(): Promise<void> {
		try {
			await Promise.all([
				this.database.pool.query("SELECT 1"),
				this.checkStorage(),
			]);
		} catch (error) {
			throw new ServiceUnavailableException(error);
		}
	}

	private async checkStorage(): Promise<void> {
		if (Date.now() - this.storageCheckedAt < STORAGE_CHECK_INTERVAL_MS)
			return;
		await this.storage.checkAvailability();
		this.storageCheckedAt = Date.now();
	}
}
