import {
	type CodeRequest,
	type CodeVerification,
	codeRequestSchema,
	codeVerificationSchema,
	type SessionGrant,
	sessionGrantSchema,
} from "@cratewell/models/auth";
import { Body, Controller, Ip, Post } from "@nestjs/common";
import { Endpoint } from "../http/route.decorators";
import { UserService } from "../user/user.service";
import { CurrentSession } from "./authentication";
import { type Session, SessionService } from "./session.service";
import { SignInCodeService } from "./sign-in-code.service";

@Controller("auth")
export class AuthController {
	constructor(
		private readonly signInCodeService: SignInCodeService,
		private readonly sessionService: SessionService,
		private readonly userService: UserService,
	) {}

	@Post(["signup", "signin"])
	@Endpoint({ summary: "Mail a sign-in code", status: 202, isPublic: true })
	sendCode(
		@Body({ schema: codeRequestSchema }) { email }: CodeRequest,
		@Ip() clientAddress: string,
	): Promise<void> {
		return this.signInCodeService.sendCode(email, clientAddress);
	}

	@Post("verify")
	@Endpoint({
		summary:
			"Exchange a code for a session, creating the account if it is new",
		status: 200,
		response: sessionGrantSchema,
		isPublic: true,
	})
	async verifyCode(
		@Body({ schema: codeVerificationSchema }) {
			email,
			code,
			...device
		}: CodeVerification,
	): Promise<SessionGrant> {
		await this.signInCodeService.consumeCode(email, code);
		const user = await this.userService.findOrCreateUser(email);
		const token = await this.sessionService.createSession({
			userId: user.id,
			...device,
		});
		return { token, user };
	}

	@Post("signout")
	@Endpoint({ summary: "End this session", status: 204 })
	signOut(@CurrentSession() session: Session): Promise<void> {
		return this.sessionService.deleteSession(session.id);
	}
}
