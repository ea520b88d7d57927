import { strToU8 } from "fflate";
import type { ApiRequest, ApiResponse, Transport } from "../api";
import { PROTOCOL_HEADER, protocolOf, Refusal } from "../contract";
import {
  SYNC_ENDPOINTS,
  rangeOf,
  replyWith,
  type Slice,
  type SyncService,
} from "../sync-server";

export function jsonResponse(status: number, json: unknown): ApiResponse {
  return { status, body: strToU8(JSON.stringify(json)) };
}

export function errorResponse(
  status: number,
  code: string,
  message = code,
): ApiResponse {
  return jsonResponse(status, { error: { code, message } });
}

const ID_IN_PATH = /[0-9a-f-]{36}/;

/** The real sync endpoints without a network. An access token is its account's id. */
export class InMemoryApi {
  mode: "succeed" | "timeOut" | "refuse" = "succeed";

  constructor(private readonly service: SyncService) {}

  readonly transport: Transport = async (request) => {
    if (this.mode === "timeOut")
      throw new Error(`No reply in ${request.timeoutMs} ms.`);
    if (this.mode === "refuse")
      return errorResponse(422, "refused", "The API is set to refuse.");
    try {
      return await this.answer(request);
    } catch (error) {
      if (error instanceof Refusal)
        return errorResponse(error.status, error.code, error.message);
      throw error;
    }
  };

  private async answer({
    method,
    path,
    query = {},
    headers,
    body,
  }: ApiRequest): Promise<ApiResponse> {
    const pattern = path.replace(ID_IN_PATH, ":id");
    const endpoint = SYNC_ENDPOINTS.find(
      (each) => each.method === method && each.path === pattern,
    );
    if (!endpoint)
      throw new Refusal(404, "not_found", "There is nothing at this path.");
    const account = this.service.accountOf(
      headers.authorization.replace("Bearer ", ""),
      protocolOf(headers[PROTOCOL_HEADER]),
    );
    const range = rangeOf(headers.range);
    const reply = await endpoint.handle(account, {
      id: ID_IN_PATH.exec(path)?.[0] ?? "",
      query: endpoint.query?.parse(query),
      body: endpoint.body?.parse(JSON.parse(body as string)) ?? body,
      range,
    });
    return endpoint.reply
      ? jsonResponse(200, reply)
      : replyWith(reply as Slice, range);
  }
}
