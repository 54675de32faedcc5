import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { OPENAPI_PATH } from "../http/openapi";
import { SignInRequiredException } from "./auth.exceptions";
import type { Session, SessionService } from "./session.service";

declare module "fastify" {
	interface FastifyRequest {
		session?: Session;
	}
}

function requiresSession({
	routeOptions: { url = "", config },
}: FastifyRequest): boolean {
	return (
		url.startsWith("/api/") &&
		!url.startsWith(OPENAPI_PATH) &&
		!config.isPublic
	);
}

export function getBearerToken(request: FastifyRequest): string | undefined {
	return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** A hook, because a Nest guard would run only after an anonymous request's body was parsed. */
export function registerAuthentication(
	fastify: FastifyInstance,
	sessionService: SessionService,
): void {
	fastify.decorateRequest("session");
	fastify.addHook("onRequest", async (request) => {
		if (!requiresSession(request)) return;
		const token = getBearerToken(request);
		request.session = token
			? await sessionService.findSession(token)
			: undefined;
		if (!request.session) throw new SignInRequiredException();
	});
}

export const CurrentSession = createParamDecorator(
	(_data: unknown, context: ExecutionContext) =>
		context.switchToHttp().getRequest<FastifyRequest>().session,
);
