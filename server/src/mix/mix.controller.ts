import { type Mix, mixSchema } from "@cratewell/models/mix";
import { Controller, Get } from "@nestjs/common";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint } from "../http/route.decorators";
import { MixService } from "./mix.service";

@Controller("mixes")
export class MixController {
	constructor(private readonly mixService: MixService) {}

	@Get()
	@Endpoint({
		summary: "List the generated mixes",
		status: 200,
		response: mixSchema.array(),
	})
	getMixes(@CurrentSession() { userId }: Session): Promise<Mix[]> {
		return this.mixService.getMixes(userId);
	}
}
