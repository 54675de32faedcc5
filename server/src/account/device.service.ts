import type { Device } from "@cratewell/models/device";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, sql } from "drizzle-orm";
import { type Session, SessionService } from "../auth/session.service";
import { Database } from "../database/database";
import { sessions } from "../database/schema/auth";
import { formatIsoTime } from "../database/sql-expressions";
import { RecordNotFoundException } from "../exceptions/api.exception";

/** A device has several sessions if it signed out while offline and then signed in again. */
@Injectable()
export class DeviceService {
	constructor(
		private readonly database: Database,
		private readonly sessionService: SessionService,
	) {}

	/** The current device comes first, then the most recently active. */
	listDevices({ userId, deviceId }: Session): Promise<Device[]> {
		const { orm } = this.database;
		const devices = orm
			.selectDistinctOn([sessions.deviceId])
			.from(sessions)
			.where(eq(sessions.userId, userId))
			.orderBy(sessions.deviceId, desc(sessions.lastActiveAt))
			.as("devices");
		const isCurrent = sql<boolean>`${devices.deviceId} = ${deviceId}`;
		return orm
			.select({
				id: devices.id,
				name: devices.deviceName,
				isCurrent,
				signedInAt: formatIsoTime(devices.createdAt),
				lastActiveAt: formatIsoTime(devices.lastActiveAt),
			})
			.from(devices)
			.orderBy(desc(isCurrent), desc(devices.lastActiveAt));
	}

	async signOutDevice(userId: string, sessionId: string): Promise<void> {
		const [session] = await this.database.orm
			.select({ deviceId: sessions.deviceId })
			.from(sessions)
			.where(
				and(eq(sessions.userId, userId), eq(sessions.id, sessionId)),
			);
		if (!session) throw new RecordNotFoundException("Device");
		await this.sessionService.deleteSessions(
			sql`${sessions.userId} = ${userId} AND ${sessions.deviceId} = ${session.deviceId}`,
		);
	}
}
