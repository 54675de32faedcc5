import { errorBodySchema } from "@cratewell/models/errors";
import { SERVER_TIME_HEADER } from "@cratewell/models/headers";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { ApiError } from "./api-error";

const REQUEST_TIMEOUT_MS = 20_000;

/** The app's only axios instance. */
const instance = axios.create({
	// Keeps the bearer token from reaching another host.
	allowAbsoluteUrls: false,
	timeout: REQUEST_TIMEOUT_MS,
	validateStatus: null,
});

type Method = "GET" | "HEAD" | "POST" | "PUT" | "PATCH" | "DELETE";
type RequestOptions = Pick<
	AxiosRequestConfig,
	"data" | "params" | "signal" | "timeout"
> & {
	headers?: Record<string, string>;
};

export interface HttpClientOptions {
	/** The server's origin, without `/api`. */
	serverUrl: string;
	getToken(): Promise<string | null>;
	onUnauthorized?(rejectedToken: string): void;
	onAccountDeleted?(rejectedToken: string): void;
	onReachabilityChange?(isReachable: boolean): void;
	/** `elapsedMs` is the time since the request began. */
	onServerTime?(epochMs: number, elapsedMs: number): void;
}

/** Sends requests with one set of credentials. A failed request rejects with an ApiError. */
export class HttpClient {
	readonly baseUrl: string;
	private readonly options: HttpClientOptions;

	constructor(options: HttpClientOptions) {
		this.options = options;
		this.baseUrl = `${options.serverUrl}/api`;
	}

	async sendRequest<Body = void>(
		method: Method,
		path: string,
		options: RequestOptions = {},
	): Promise<Body> {
		const token = await this.options.getToken();
		const response = await this.fetchResponse({
			...options,
			method,
			baseURL: this.baseUrl,
			url: path,
			headers: {
				// axios labels an empty POST as a form unless the header is disabled.
				"Content-Type":
					options.data === undefined ? false : "application/json",
				Authorization: token ? `Bearer ${token}` : undefined,
				...options.headers,
			},
		});
		const error = response.status < 400 ? null : parseErrorBody(response);
		const isServerDown =
			response.status >= 500 &&
			error?.code !== "mail_unavailable" &&
			error?.code !== "storage_full";
		this.options.onReachabilityChange?.(!isServerDown);
		if (token && error?.code === "unauthorized")
			this.options.onUnauthorized?.(token);
		if (token && error?.code === "account_deleted")
			this.options.onAccountDeleted?.(token);
		if (error) throw error;
		return (response.status === 204 ? undefined : response.data) as Body;
	}

	private async fetchResponse(
		config: AxiosRequestConfig,
	): Promise<AxiosResponse<unknown>> {
		const startMs = Date.now();
		// The axios error is dropped because it holds the Authorization header.
		const response = await instance
			.request<unknown>(config)
			.catch(() => null);
		const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
		if (!response || !serverTime) {
			if (!config.signal?.aborted)
				this.options.onReachabilityChange?.(false);
			throw new ApiError(
				"unreachable",
				`No API response to ${config.method} ${config.url}`,
			);
		}
		this.options.onServerTime?.(serverTime, Date.now() - startMs);
		return response;
	}
}

function parseErrorBody(response: AxiosResponse<unknown>): ApiError {
	const { data: body } = errorBodySchema.safeParse(response.data);
	return new ApiError(
		body?.code ?? "internal_error",
		body?.message ?? `Unexpected HTTP status ${response.status}`,
	);
}
