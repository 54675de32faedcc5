import {
	type CanActivate,
	type ExecutionContext,
	Injectable,
} from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { SignedUrlService } from "./signed-url.service";

/** Admits only URLs from `SignedUrlService.createUrl`, so the route can trust its parameters. */
@Injectable()
export class SignedUrlGuard implements CanActivate {
	constructor(private readonly signedUrlService: SignedUrlService) {}

	async canActivate(context: ExecutionContext): Promise<boolean> {
		const request = context.switchToHttp().getRequest<FastifyRequest>();
		await this.signedUrlService.verifyUrl(request.url);
		return true;
	}
}
