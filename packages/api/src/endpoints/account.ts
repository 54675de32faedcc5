import type { User } from "@cratewell/models/user";
import type { HttpClient } from "../http-client";

export function createAccountEndpoints(http: HttpClient) {
	return {
		getUser: () => http.sendRequest<User>("GET", "/me"),
		acceptOwnership: () => http.sendRequest<User>("POST", "/me/ownership"),
	};
}
