import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { type ServerHandle, signIn } from "../support/accounts";
import { createStamp } from "../support/library";
import {
	createReport,
	expectError,
	signUpWithTrack,
	uploadNoise,
} from "./helpers";

export function describePlayback(server: ServerHandle): void {
	async function signUpWithTwoDevices() {
		const phone = await signUpWithTrack(server);
		const tablet = await signIn(server, phone.user.email);
		return {
			phone,
			trackId: phone.trackId,
			reportFromPhone: phone.api.playback.reportState,
			readFromTablet: tablet.api.playback.getOtherDeviceState,
		};
	}

	describe("plays", () => {
		it("counts a play once however often it is sent", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			const play = { playId: randomUUID(), playedAt: createStamp(1) };
			await Promise.all(
				[play, play, play].map((event) =>
					library.recordPlay(trackId, event),
				),
			);
			expect((await library.getTrack(trackId)).playCount).toBe(1);
		});

		it("keeps the time of the latest play, in UTC", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			for (const playedAt of [
				"2024-06-01T12:00:00+02:00",
				createStamp(1),
			])
				await library.recordPlay(trackId, {
					playId: randomUUID(),
					playedAt,
				});
			expect(await library.getTrack(trackId)).toMatchObject({
				playCount: 2,
				lastPlayedAt: "2024-06-01T10:00:00.000Z",
			});
		});
	});

	describe("playback state", () => {
		it("returns the state of another device", async () => {
			const { phone, trackId, reportFromPhone, readFromTablet } =
				await signUpWithTwoDevices();
			const report = createReport(trackId, {
				playId: randomUUID(),
				heardMs: 20_000,
			});
			await reportFromPhone(report);
			expect(await readFromTablet()).toEqual({
				...report,
				userId: phone.user.id,
				deviceId: phone.deviceId,
				deviceName: "Test device",
				originalOrder: null,
			});
		});

		it("ignores the state of the same device", async () => {
			const { api, http, trackId } = await signUpWithTrack(server);
			await api.playback.reportState(createReport(trackId));
			await http.get("/api/playback-state").expect(204);
		});

		it("picks the newest of several devices", async () => {
			const { phone, trackId, reportFromPhone, readFromTablet } =
				await signUpWithTwoDevices();
			const laptop = await signIn(server, phone.user.email);
			await reportFromPhone(
				createReport(trackId, { updatedAt: createStamp(2) }),
			);
			await laptop.api.playback.reportState(createReport(trackId));
			expect(await readFromTablet()).toMatchObject({
				deviceId: phone.deviceId,
			});
		});

		it("ignores a report that arrives after a newer one", async () => {
			const { trackId, reportFromPhone, readFromTablet } =
				await signUpWithTwoDevices();
			await reportFromPhone(
				createReport(trackId, {
					positionMs: 5,
					updatedAt: createStamp(2),
				}),
			);
			await reportFromPhone(createReport(trackId));
			await reportFromPhone(
				createReport(trackId, { queueTrackIds: undefined }),
			);
			expect(await readFromTablet()).toMatchObject({ positionMs: 5 });
		});

		it("keeps the queue when a report leaves it out", async () => {
			const { trackId, reportFromPhone, readFromTablet } =
				await signUpWithTwoDevices();
			const queue = {
				queueTrackIds: [trackId, trackId],
				originalOrder: [trackId, trackId],
			};
			await reportFromPhone(createReport(trackId, queue));
			await reportFromPhone(
				createReport(trackId, {
					queueTrackIds: undefined,
					positionMs: 5,
				}),
			);
			expect(await readFromTablet()).toMatchObject({
				...queue,
				positionMs: 5,
			});
		});

		it("asks for a queue that it does not have", async () => {
			const { api, trackId } = await signUpWithTrack(server);
			await expectError(
				api.playback.reportState(
					createReport(trackId, { queueTrackIds: undefined }),
				),
				"queue_required",
			);
		});

		it("takes deleted tracks out of the queue", async () => {
			const { phone, trackId, reportFromPhone, readFromTablet } =
				await signUpWithTwoDevices();
			const deletedId = await uploadNoise(phone);
			await reportFromPhone(
				createReport(trackId, {
					queueTrackIds: [deletedId, trackId],
					queueIndex: 1,
				}),
			);
			await phone.library.deleteTracks({ trackIds: [deletedId] });
			expect(await readFromTablet()).toMatchObject({
				queueTrackIds: [trackId],
				queueIndex: 0,
			});
		});

		it("offers no state whose track was deleted", async () => {
			const { phone, trackId, reportFromPhone, readFromTablet } =
				await signUpWithTwoDevices();
			await reportFromPhone(createReport(trackId));
			await phone.library.deleteTracks({ trackIds: [trackId] });
			expect(await readFromTablet()).toBeUndefined();
		});
	});
}
