import { EventEmitter } from "node:events";
import {
	Inject,
	Injectable,
	Logger,
	type OnModuleDestroy,
	type OnModuleInit,
} from "@nestjs/common";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { Client } from "pg";
import { SETTINGS, type Settings } from "../settings/settings";

const CHANGE_CHANNEL = "account_changed";
const STATUS_CHANNEL = "account_status_changed";
const RECONNECT_DELAY_MS = 500;

/** An SQL expression that notifies every server process when its transaction commits. */
export function buildAccountNotification(userId: string | SQLWrapper): SQL {
	return sql`pg_notify(${CHANGE_CHANNEL}, ${userId})`;
}

/** Like `buildAccountNotification`, for an account that is suspended, reinstated or deleted. */
export function buildStatusNotification(userId: string): SQL {
	return sql`pg_notify(${STATUS_CHANNEL}, ${userId})`;
}

interface NotificationEvents {
	accountChanged: [userId: string];
	statusChanged: [userId: string];
	/** The LISTEN connection opened or closed, so notifications may have been missed. */
	connectionChanged: [isConnected: boolean];
}

@Injectable()
export class NotificationService implements OnModuleInit, OnModuleDestroy {
	readonly events = new EventEmitter<NotificationEvents>();
	private readonly logger = new Logger(NotificationService.name);
	private client?: Client;
	private reconnectTimer?: NodeJS.Timeout;
	private isStopped = false;

	constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

	async onModuleInit(): Promise<void> {
		await this.openConnection();
	}

	async onModuleDestroy(): Promise<void> {
		this.isStopped = true;
		clearTimeout(this.reconnectTimer);
		await this.client?.end();
	}

	private async openConnection(): Promise<void> {
		const client = new Client({
			connectionString: this.settings.DATABASE_URL,
			keepAlive: true,
			keepAliveInitialDelayMillis: 10_000,
			connectionTimeoutMillis: 10_000,
		});
		this.client = client;
		client.on("notification", ({ channel, payload = "" }) =>
			this.events.emit(
				channel === STATUS_CHANNEL ? "statusChanged" : "accountChanged",
				payload,
			),
		);
		client.on("error", (error) =>
			this.logger.warn("LISTEN connection failed", error),
		);
		client.once("end", () => {
			this.events.emit("connectionChanged", false);
			if (!this.isStopped)
				this.reconnectTimer = setTimeout(
					() => this.openConnection(),
					RECONNECT_DELAY_MS,
				);
		});
		try {
			await client.connect();
			await client.query(
				`LISTEN ${CHANGE_CHANNEL}; LISTEN ${STATUS_CHANNEL}`,
			);
			this.events.emit("connectionChanged", true);
		} catch (error) {
			this.logger.warn("LISTEN connection could not be opened", error);
			await client.end();
		}
	}
}
