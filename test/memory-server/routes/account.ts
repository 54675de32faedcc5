import { randomInt, randomUUID } from "node:crypto";
import {
	codeRequestSchema,
	codeVerificationSchema,
	SIGN_IN_CODE,
} from "@cratewell/models/auth";
import type { FastifyInstance } from "fastify";
import { PUBLIC_ROUTE, parseInput, throwError } from "../http";
import { getBearerToken, type MemoryState } from "../memory-state";

export function registerAccountRoutes(
	api: FastifyInstance,
	state: MemoryState,
	deliverCode: (email: string, code: string) => void,
): void {
	const codesByEmail = new Map<
		string,
		{ code: string; attemptCount: number }
	>();

	api.get("/health", PUBLIC_ROUTE, (_request, reply) =>
		reply.status(204).send(),
	);

	for (const path of ["/auth/signup", "/auth/signin"]) {
		api.post(path, PUBLIC_ROUTE, (request, reply) => {
			const { email } = parseInput(codeRequestSchema, request.body);
			const code = Array.from({ length: SIGN_IN_CODE.length }, () =>
				randomInt(10),
			).join("");
			codesByEmail.set(email, { code, attemptCount: 0 });
			deliverCode(email, code);
			return reply.status(202).send();
		});
	}

	api.post("/auth/verify", PUBLIC_ROUTE, (request) => {
		const { email, code, ...device } = parseInput(
			codeVerificationSchema,
			request.body,
		);
		const issued = codesByEmail.get(email);
		if (issued) issued.attemptCount += 1;
		if (issued && issued.attemptCount > SIGN_IN_CODE.maxAttempts)
			throwError("rate_limited");
		if (issued?.code !== code)
			throwError("invalid_code", "That code is wrong or has expired.");
		codesByEmail.delete(email);
		const account = state.findOrCreateAccount(email);
		const token = randomUUID();
		state.sessionsByToken.set(token, {
			id: randomUUID(),
			signedInAt: new Date().toISOString(),
			account,
			...device,
		});
		return { token, user: account.getUser() };
	});

	api.post("/auth/signout", (request, reply) => {
		state.sessionsByToken.delete(getBearerToken(request) ?? "");
		state.events.emit("change");
		return reply.status(204).send();
	});

	api.get("/me", (request) => state.getSession(request).account.getUser());

	api.post("/me/ownership", (request) => {
		const { account } = state.getSession(request);
		account.ownershipAcceptedAt ??= new Date().toISOString();
		account.incrementRevision();
		return account.getUser();
	});

	api.delete("/account", (request, reply) => {
		state.accountsByEmail.delete(state.getSession(request).account.email);
		state.events.emit("change");
		return reply.status(204).send();
	});
}
