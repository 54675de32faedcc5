import { getAlbumArtist } from "@cratewell/models/album-key";
import type { ExportLink, ExportRequest } from "@cratewell/models/export";
import { Injectable } from "@nestjs/common";
import { addHours } from "date-fns/addHours";
import { formatISO } from "date-fns/formatISO";
import { and, count, eq, isNull, sum } from "drizzle-orm";
import { Database } from "../database/database";
import { tracks } from "../database/schema/tracks";
import { AccountStatusService } from "../signed-url/account-status.service";
import { SignedUrlService } from "../signed-url/signed-url.service";
import { Storage } from "../storage/storage";
import { getTrackDetail } from "../track/track-detail";
import { ArchiveContent } from "./archive-content";
import { sanitizeName } from "./archive-paths";
import { createZipStream } from "./zip-stream";

@Injectable()
export class ExportService {
	constructor(
		private readonly accountStatusService: AccountStatusService,
		private readonly database: Database,
		private readonly signedUrlService: SignedUrlService,
		private readonly storage: Storage,
	) {}

	async createLink(
		userId: string,
		request: ExportRequest,
	): Promise<ExportLink> {
		await this.accountStatusService.assertAccountActive(userId);
		const { fileName, condition } = await this.resolveScope(
			userId,
			request,
		);
		const [totals] = await this.database.orm
			.select({ trackCount: count(), sizeBytes: sum(tracks.sizeBytes) })
			.from(tracks)
			.where(condition);
		const expiresAt = addHours(new Date(), 1);
		return {
			url: this.signedUrlService.createUrl({
				path: "/api/exports/archive",
				userId,
				expiresAt,
				parameters: request,
			}),
			expiresAt: expiresAt.toISOString(),
			fileName,
			trackCount: totals?.trackCount ?? 0,
			sizeBytes: Number(totals?.sizeBytes ?? 0),
		};
	}

	async openArchive(userId: string, request: ExportRequest) {
		const { orm } = this.database;
		const { fileName, condition } = await this.resolveScope(
			userId,
			request,
		);
		const rows = await orm
			.select({ id: tracks.id })
			.from(tracks)
			.where(condition)
			.orderBy(tracks.albumKey, tracks.discNo, tracks.trackNo, tracks.id);
		const trackIds = rows.map((row) => row.id);
		const content = new ArchiveContent(orm, this.storage, userId, trackIds);
		const entries = request.albumTrackId
			? content.generateAlbumEntries()
			: content.generateLibraryEntries();
		return { fileName, stream: createZipStream(entries) };
	}

	private async resolveScope(
		userId: string,
		{ albumTrackId }: ExportRequest,
	) {
		const isInLibrary = and(
			eq(tracks.userId, userId),
			isNull(tracks.deletedAt),
		);
		if (!albumTrackId) {
			const date = formatISO(new Date(), { representation: "date" });
			return {
				fileName: `Cratewell library ${date}.zip`,
				condition: isInLibrary,
			};
		}
		const track = await getTrackDetail(
			this.database.orm,
			userId,
			albumTrackId,
		);
		const albumName = `${getAlbumArtist(track)} - ${track.album}`;
		return {
			fileName: `${sanitizeName(albumName)}.zip`,
			condition: and(isInLibrary, eq(tracks.albumKey, track.albumKey)),
		};
	}
}
