import { Controller, Get } from "@nestjs/common";
import { Database } from "../database/database";
import { Endpoint } from "../http/route.decorators";

@Controller("health")
export class HealthController {
	constructor(private readonly database: Database) {}

	@Get()
	@Endpoint({
		summary: "Check that the server is ready",
		status: 204,
		isPublic: true,
	})
	async checkHealth(): Promise<void> {
		await this.database.pool.query("SELECT 1");
	}
}
