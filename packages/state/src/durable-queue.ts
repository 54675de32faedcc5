import { ApiError } from "@cratewell/api/api-error";
import type { AccountContext } from "./session/account-context";
import { BackgroundTask } from "./sync/background-task";

/** Items that stay on the device, across restarts, until the server accepts them or refuses them for good. */
export class DurableQueue<Item> {
	private readonly context: AccountContext;
	private readonly keyPrefix: string;
	private readonly sendItem: (item: Item) => Promise<void>;
	private readonly retryTask: BackgroundTask;

	constructor(
		context: AccountContext,
		name: string,
		sendItem: (item: Item) => Promise<void>,
	) {
		this.context = context;
		this.keyPrefix = `${name}:`;
		this.sendItem = sendItem;
		this.retryTask = new BackgroundTask(context, name, async () => {
			for (const [key, item] of await context.storage.readEntries<Item>(
				this.keyPrefix,
			))
				await this.sendStoredItem(key, item);
		});
		this.retryTask.requestRun();
	}

	/** Rejects if the first attempt fails. A retryable failure is then retried in the background. */
	async submitItem(item: Item): Promise<void> {
		const key = this.keyPrefix + this.context.platform.createId();
		await this.context.storage.writeEntries([[key, item]]);
		try {
			await this.sendStoredItem(key, item);
		} catch (error) {
			this.retryTask.requestRun();
			throw error;
		}
	}

	private async sendStoredItem(key: string, item: Item): Promise<void> {
		const deleteItem = () =>
			this.context.storage.writeEntries([[key, undefined]]);
		try {
			await this.sendItem(item);
		} catch (error) {
			if (error instanceof ApiError && !error.isRetryable)
				await deleteItem();
			throw error;
		}
		await deleteItem();
	}
}
