import { type ArgumentsHost, Catch } from "@nestjs/common";
import { ApiExceptionFilter } from "../exceptions/api-exception.filter";
import {
	AccountDeletedException,
	SignInRequiredException,
} from "./auth.exceptions";
import { getBearerToken } from "./authentication";
import type { SessionService } from "./session.service";

/** Answers `account_deleted` to a deleted account's tokens. A filter also covers the requests that a deletion interrupts. */
@Catch(SignInRequiredException)
export class SignInRequiredFilter extends ApiExceptionFilter {
	constructor(private readonly sessionService: SessionService) {
		super();
	}

	override async catch(error: unknown, host: ArgumentsHost): Promise<void> {
		const token = getBearerToken(host.switchToHttp().getRequest());
		try {
			const isDeleted =
				token &&
				(await this.sessionService.isDeletedAccountToken(token));
			super.catch(
				isDeleted ? new AccountDeletedException() : error,
				host,
			);
		} catch (queryError) {
			super.catch(queryError, host);
		}
	}
}
