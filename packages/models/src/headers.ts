/**
 * Epoch milliseconds, set on every API response. Clients correct edit stamps
 * with it, and treat a response without it as a proxy's or captive portal's.
 */
export const SERVER_TIME_HEADER = "x-server-time";
