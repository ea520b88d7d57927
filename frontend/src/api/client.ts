import { ApiClient, httpTransport } from "@ride-tracker/core/api";
import { API_URL } from "../constants/config";

export const transport = httpTransport(API_URL);

/** For calls that need no account. */
export const publicApi = new ApiClient(transport);
