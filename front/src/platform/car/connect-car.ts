import type { Client } from "@cratewell/state/client";

/** Browsers have no car screen. `clientPromise` resolves to null if the app failed to start. */
export function connectCar(_clientPromise: Promise<Client | null>): void {}
