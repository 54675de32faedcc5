import type {
	CodeRequest,
	CodeVerification,
	SessionGrant,
} from "@cratewell/models/auth";
import type { HttpClient } from "../http-client";

export function createAuthEndpoints(http: HttpClient) {
	return {
		checkHealth: () =>
			http.sendRequest("GET", "/health", { timeout: 5_000 }),
		signUp: (data: CodeRequest) =>
			http.sendRequest("POST", "/auth/signup", { data }),
		signIn: (data: CodeRequest) =>
			http.sendRequest("POST", "/auth/signin", { data }),
		verifyCode: (data: CodeVerification) =>
			http.sendRequest<SessionGrant>("POST", "/auth/verify", { data }),
		signOut: () =>
			http.sendRequest("POST", "/auth/signout", { timeout: 5_000 }),
	};
}
