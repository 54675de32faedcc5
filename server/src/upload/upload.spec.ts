import { randomBytes } from "node:crypto";
import { buildUploadRequest } from "@cratewell/dev-server/upload-file";
import { BYTES_PER_GB, BYTES_PER_MB, LIMITS } from "@cratewell/models/limits";
import { signUp } from "@cratewell/test/support/accounts";
import { useTestServer } from "@cratewell/test/support/test-server";
import {
	createNoiseFile,
	createUpload,
	sendPart,
	uploadContent,
} from "@cratewell/test/support/uploads";
import { describe, expect, it } from "vitest";
import { QuotaService } from "../quota/quota.service";
import { AccountLockService } from "../user/account-lock.service";

const server = useTestServer();

function reserveMegabytes(
	{ http },
	sizeMb,
	contentHash = randomBytes(32).toString("hex"),
) {
	return http.post("/api/uploads").send({
		fileName: "song.mp3",
		sizeBytes: sizeMb * BYTES_PER_MB,
		contentHash,
	});
}

async function reserveIdleMegabytes(account, sizeMb, idleMinutes, contentHash) {
	const { body } = await reserveMegabytes(
		account,
		sizeMb,
		contentHash,
	).expect(201);
	await server.runQuery(
		"UPDATE uploads SET last_active_at = now() - make_interval(mins => $2) WHERE id = $1",
		[body.id, idleMinutes],
	);
	return body.id;
}

function updateAccount({ user }, assignment) {
	return server.runQuery(`UPDATE users SET ${assignment} WHERE id = $1`, [
		user.id,
	]);
}

describe("reservations", () => {
	it("admits only as many of twenty parallel uploads as fit the quota", async () => {
		const account = await signUp(server);
		const responses = await Promise.all(
			Array.from({ length: 20 }, () => reserveMegabytes(account, 150)),
		);
		expect(responses.map(({ status }) => status).sort()).toEqual([
			...Array(6).fill(201),
			...Array(14).fill(413),
		]);
	});

	it("leaves reserved bytes out of usedBytes", async () => {
		const account = await signUp(server);
		await reserveMegabytes(account, 1_000).expect(201);
		expect((await account.http.get("/api/me")).body.usedBytes).toBe(0);
	});

	it("frees the bytes of a cancelled upload", async () => {
		const account = await signUp(server);
		const { body } = await reserveMegabytes(account, 1_000);
		await account.http.delete(`/api/uploads/${body.id}`).expect(204);
		await reserveMegabytes(account, 1_000).expect(201);
	});

	it("holds a reservation that has been idle for 9 minutes", async () => {
		const account = await signUp(server);
		await reserveIdleMegabytes(account, 600, 9);
		await reserveMegabytes(account, 600).expect(413, /quota_exceeded/);
	});

	it("releases only the longest idle reservations that a new upload needs", async () => {
		const account = await signUp(server);
		const newerId = await reserveIdleMegabytes(account, 400, 11);
		const olderId = await reserveIdleMegabytes(account, 400, 30);
		await reserveMegabytes(account, 600).expect(201);
		await account.http.get(`/api/uploads/${olderId}`).expect(404);
		await account.http.get(`/api/uploads/${newerId}`).expect(200);
	});

	it("keeps an idle reservation if releasing it would not make room", async () => {
		const account = await signUp(server);
		await reserveMegabytes(account, 600).expect(201);
		const idleId = await reserveIdleMegabytes(account, 300, 30);
		await reserveMegabytes(account, 500).expect(413);
		await account.http.get(`/api/uploads/${idleId}`).expect(200);
	});

	it("renews an idle reservation when its upload is posted again", async () => {
		const account = await signUp(server);
		const contentHash = "a".repeat(64);
		await reserveIdleMegabytes(account, 1_000, 30, contentHash);
		await reserveMegabytes(account, 1_000, contentHash).expect(201);
		await reserveMegabytes(account, 1).expect(413);
	});

	it("counts reservations against other uses of the quota", async () => {
		const account = await signUp(server);
		await reserveMegabytes(account, 1_000).expect(201);
		const check = server.app
			.get(AccountLockService)
			.lockAccount(account.user.id, (locked) =>
				server.app.get(QuotaService).assertQuotaAvailable(locked, 1),
			);
		await expect(check).rejects.toMatchObject({ code: "quota_exceeded" });
	});

	it("counts unfinished uploads against the track limit", async () => {
		const account = await signUp(server);
		await updateAccount(
			account,
			`track_count = ${LIMITS.tracksPerAccount - 1}`,
		);
		await reserveMegabytes(account, 1).expect(201);
		await reserveMegabytes(account, 1).expect(413, /limit_exceeded/);
	});
});

describe("duplicates", () => {
	it("returns the id and offset of an unfinished upload that is posted again", async () => {
		const account = await signUp(server);
		const content = createNoiseFile();
		const { id, uploadUrl } = await createUpload(account, content);
		await sendPart(uploadUrl, content, 0, 1_234);
		expect(await createUpload(account, content)).toMatchObject({
			id,
			offset: 1_234,
		});
	});

	it("keeps one reservation for an upload that is posted twice", async () => {
		const account = await signUp(server);
		const contentHash = randomBytes(32).toString("hex");
		await reserveMegabytes(account, 400, contentHash).expect(201);
		await reserveMegabytes(account, 400, contentHash).expect(201);
		await reserveMegabytes(account, 600).expect(201);
	});

	it("keeps no reservation for a refused upload", async () => {
		const account = await signUp(server);
		await reserveMegabytes(account, 1_001).expect(413);
		await reserveMegabytes(account, 1_000).expect(201);
	});

	it("reports a duplicate on a full account as already in the library", async () => {
		const account = await signUp(server);
		const content = createNoiseFile();
		await uploadContent(account, content);
		await updateAccount(account, `used_bytes = ${BYTES_PER_GB}`);
		await account.http
			.post("/api/uploads")
			.send(buildUploadRequest("copy.wav", content))
			.expect(409, {
				code: "already_in_library",
				message: "Already in library",
			});
	});

	it("accepts a file that another account has", async () => {
		const content = createNoiseFile();
		await uploadContent(await signUp(server), content);
		expect(
			await uploadContent(await signUp(server), content),
		).toMatchObject({ status: "ready" });
	});

	it("accepts the retry of a failed upload", async () => {
		const account = await signUp(server);
		const content = createNoiseFile();
		await sendPart(
			(await createUpload(account, content)).uploadUrl,
			createNoiseFile(),
		);
		expect(await uploadContent(account, content)).toMatchObject({
			status: "ready",
		});
	});

	it("accepts a file whose track was deleted", async () => {
		const account = await signUp(server);
		const content = createNoiseFile();
		const { id } = await uploadContent(account, content);
		await account.http.delete(`/api/tracks/${id}`).expect(204);
		expect(await uploadContent(account, content)).toMatchObject({
			status: "ready",
		});
	});
});

describe("access", () => {
	it.each(["get", "delete"])(
		"answers 404 to %s on another account's upload",
		async (method) => {
			const { body } = await reserveMegabytes(await signUp(server), 1);
			await (await signUp(server)).http[method](
				`/api/uploads/${body.id}`,
			).expect(404);
		},
	);

	it("refuses a URL that was signed for another upload", async () => {
		const account = await signUp(server);
		const content = createNoiseFile();
		const target = await createUpload(account, content);
		const other = await createUpload(account, createNoiseFile());
		const { body } = await sendPart(
			other.uploadUrl.replace(other.id, target.id),
			content,
		);
		expect(body.code).toBe("invalid_signature");
	});

	it("refuses a new upload on a suspended account", async () => {
		const account = await signUp(server);
		await updateAccount(account, "suspended_at = now()");
		await reserveMegabytes(account, 1).expect(403, /account_suspended/);
	});

	it("refuses bytes once the account is suspended", async () => {
		const account = await signUp(server);
		const content = createNoiseFile();
		const { uploadUrl } = await createUpload(account, content);
		await updateAccount(account, "suspended_at = now()");
		expect((await sendPart(uploadUrl, content)).body.code).toBe(
			"account_suspended",
		);
	});
});
