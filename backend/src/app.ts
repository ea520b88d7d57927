import rateLimit from "@fastify/rate-limit";
import type { SyncRepository } from "@ride-tracker/core/sync-server";
import Fastify, { type RouteOptions } from "fastify";
import {
  serializerCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import type { Config } from "./config/config";
import type { Context } from "./context";
import { CONTROLLERS } from "./controller";
import type { App } from "./controller/types";
import type { Db } from "./database/tables";
import { limitBodies } from "./http/bodyBudget";
import { answerError, describeError, notFound } from "./http/errors";
import { FairShare } from "./http/fairShare";
import { setUpHeaders } from "./http/headers";
import { validatorCompiler } from "./http/validation";
import { serveWebApp } from "./http/webApp";
import { keepFirstSecret } from "./repository/server";
import { PostgresSyncRepository } from "./repository/sync";
import { guard } from "./security/guard";
import { randomToken } from "./security/hashing";

declare module "fastify" {
  interface FastifyInstance {
    context: Context;
    /** Every route of the API, for its reference and for tests that must cover them all. */
    apiRoutes: RouteOptions[];
  }
}

export interface AppOptions {
  config: Config;
  db: Db;
  now?: () => number;
  syncRepository?: SyncRepository;
}

/** Long enough for the largest ride on a poor link, short enough to shed dead connections. */
const IDLE_CONNECTION_MS = 120_000;

function addApi(api: App, context: Context): void {
  api.addHook("onRoute", (route) => {
    if (route.method !== "HEAD") api.apiRoutes.push(route);
  });
  api.addHook(
    "onRequest",
    async (_request, reply) => void reply.header("cache-control", "no-store"),
  );
  api.addHook("onRequest", guard(api, context));
  limitBodies(api);
  for (const controller of CONTROLLERS)
    api.register(async (scope: App) => controller(scope, context));
}

/** The whole backend, not yet listening. Closing it leaves `db` open. */
export async function buildApp({
  config,
  db,
  now = Date.now,
  syncRepository = new PostgresSyncRepository(db),
}: AppOptions): Promise<App> {
  const app = Fastify({
    logger: {
      level: "error",
      stream: process.stderr,
      serializers: { err: describeError },
    },
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: 16 * 1024,
    connectionTimeout: IDLE_CONNECTION_MS,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();
  const context: Context = {
    config,
    db,
    syncRepository,
    fairShare: new FairShare(),
    now,
    secret: config.secret ?? (await keepFirstSecret(db, randomToken())),
    publicUrl: () => config.publicUrl ?? app.listeningOrigin,
  };
  app.decorate("context", context);
  app.decorate("apiRoutes", []);
  app.decorateRequest("userId", "");
  app.decorateRequest("sessionId", "");
  app.decorateRequest("protocolVersion", 0);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  await app.register(rateLimit, { global: false });
  await setUpHeaders(app, config);
  await serveWebApp(app, config);
  await app.register(async (api: App) => addApi(api, context));
  await app.ready();
  return app;
}
