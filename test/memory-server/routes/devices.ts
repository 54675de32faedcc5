import { crashReportSchema } from "@cratewell/models/crash-report";
import type { Device } from "@cratewell/models/device";
import type { FastifyInstance } from "fastify";
import { parseIdParameter, parseInput, throwError } from "../http";
import type { MemoryState } from "../memory-state";

/** Each session counts as a device. */
export function registerDeviceRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.get("/devices", (request): Device[] => {
		const currentSession = state.getSession(request);
		return [...state.sessionsByToken.values()]
			.filter(({ account }) => account === currentSession.account)
			.map(({ id, deviceName, signedInAt }) => ({
				id,
				name: deviceName,
				isCurrent: id === currentSession.id,
				signedInAt,
				lastActiveAt: signedInAt,
			}))
			.sort(
				(left, right) =>
					Number(right.isCurrent) - Number(left.isCurrent),
			);
	});

	api.delete("/devices/:id", (request, reply) => {
		const { account } = state.getSession(request);
		const sessionId = parseIdParameter(request);
		const [token] =
			[...state.sessionsByToken].find(
				([, session]) =>
					session.id === sessionId && session.account === account,
			) ?? throwError("not_found");
		state.sessionsByToken.delete(token);
		state.events.emit("change");
		return reply.status(204).send();
	});

	api.post("/crash-reports", (request, reply) => {
		parseInput(crashReportSchema, request.body);
		return reply.status(204).send();
	});
}
