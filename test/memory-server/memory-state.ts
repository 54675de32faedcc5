import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { REFUSAL_MESSAGES } from "@cratewell/models/upload-refusal";
import type { FastifyRequest } from "fastify";
import { throwError } from "./http";
import { MemoryAccount, type StoredTrack } from "./memory-account";
import { DEFAULT_SWITCHES, type FaultSelector } from "./switches";

interface MemorySession {
	id: string;
	signedInAt: string;
	account: MemoryAccount;
	deviceId: string;
	deviceName: string;
}

/** What a signed URL or an artwork grant gives access to. */
interface Grant {
	account: MemoryAccount;
	scope: string;
	expiresAt: Date;
}

export function getBearerToken(request: FastifyRequest): string | undefined {
	return request.headers.authorization?.replace(/^Bearer /, "");
}

export class MemoryState {
	readonly switches = { ...DEFAULT_SWITCHES };
	readonly accountsByEmail = new Map<string, MemoryAccount>();
	readonly sessionsByToken = new Map<string, MemorySession>();
	/** `change` makes each waiting long poll check whether it should end. */
	readonly events = new EventEmitter().setMaxListeners(0);
	selectFault: FaultSelector = () => null;
	private readonly grantsBySignature = new Map<string, Grant>();

	findOrCreateAccount(email: string): MemoryAccount {
		const account =
			this.accountsByEmail.get(email) ??
			new MemoryAccount(email, () => this.events.emit("change"));
		this.accountsByEmail.set(email, account);
		return account;
	}

	listOtherAccounts(account: MemoryAccount): MemoryAccount[] {
		return [...this.accountsByEmail.values()].filter(
			(other) => other !== account,
		);
	}

	getSession(request: FastifyRequest): MemorySession {
		const session = this.sessionsByToken.get(getBearerToken(request) ?? "");
		if (!session || this.switches.isUnauthorized)
			throwError("unauthorized", "Sign in to continue.");
		if (!this.hasAccount(session.account))
			throwError("account_deleted", "This account was deleted.");
		return session;
	}

	/** Throws unless the library fits the quota once `changedTracks` are added or replaced. */
	assertQuotaAvailable(
		account: MemoryAccount,
		changedTracks: StoredTrack[],
	): void {
		const tracks = new Map(account.tracks);
		for (const track of changedTracks) tracks.set(track.detail.id, track);
		if (
			this.switches.isOverQuota ||
			account.calculateUsedBytes(tracks.values()) >
				account.getUser().quotaBytes
		)
			throwError("quota_exceeded", REFUSAL_MESSAGES.quota_exceeded);
	}

	/** Returns a random signature that stands for `grant`. */
	createGrant(grant: Grant): string {
		const signature = randomUUID();
		this.grantsBySignature.set(signature, grant);
		return signature;
	}

	getGrantedAccount(
		signature: string | undefined,
		scope: string,
	): MemoryAccount {
		const grant = this.grantsBySignature.get(signature ?? "");
		if (
			grant?.scope !== scope ||
			grant.expiresAt <= new Date() ||
			!this.hasAccount(grant.account)
		)
			throwError("invalid_signature");
		return grant.account;
	}

	createSignedUrl(
		request: FastifyRequest,
		path: string,
		expiresAt: Date,
	): string {
		const { account } = this.getSession(request);
		const signature = this.createGrant({ account, scope: path, expiresAt });
		return `http://${request.host}${path}?signature=${signature}`;
	}

	verifySignedUrl(request: FastifyRequest): MemoryAccount {
		const [path = "", signature] = request.url.split("?signature=");
		return this.getGrantedAccount(signature, path);
	}

	private hasAccount(account: MemoryAccount): boolean {
		return this.accountsByEmail.get(account.email) === account;
	}
}
