import ipaddr from "ipaddr.js";
import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { z } from "zod";
import { WEB_BUILD_DIR } from "../paths";
import { readProviders, type ProviderConfig } from "./providers";
import { parseSettings, type Variables } from "./settings";

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  webDir: string;
  /** Without one, the embedded database in `dataDir` is used. */
  databaseUrl?: string;
  /** An origin. Without one, links use the address that the server listens on. */
  publicUrl?: string;
  secret?: string;
  /** Without it, sign-in codes are printed. */
  smtp?: { url: string; from: string; requireTLS: boolean };
  /** Addresses whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  /** Who may make an account: addresses, and domains with their `@`. Without it, anyone. */
  allowedEmails?: string[];
  /** Of one account's records and ride files. */
  quotaBytes: number;
  providers: ProviderConfig[];
  /** A MapLibre style that replaces the plain base map. */
  mapStyleUrl?: string;
}

const isAddress = (text: string): boolean =>
  ipaddr.IPv4.isValidFourPartDecimal(text) || ipaddr.IPv6.isValid(text);

// A range that holds everyone would let any caller choose its own address.
const isProxyRange = (text: string): boolean =>
  isAddress(text) ||
  (ipaddr.isValidCIDR(text) && ipaddr.parseCIDR(text)[1] > 0);

const PORT_RULE = "must be a whole number from 0 to 65535";
const QUOTA_RULE = "must be a number of megabytes";
const ORIGIN_RULE =
  "must be an address with no path, like https://rides.example.org";

const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(3000),
  DATA_DIR: z.string().default(() => join(homedir(), ".bike-ride-tracker")),
  WEB_DIR: z.string().default(WEB_BUILD_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: ORIGIN_RULE })
    .transform((url) => new URL(url))
    .refine((url) => url.href === `${url.origin}/`, ORIGIN_RULE)
    .optional(),
  SECRET: z.string().min(32, "must have at least 32 characters").optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" })
    .optional(),
  MAIL_FROM: z.string().includes("@", "must be an email address").optional(),
  MAP_STYLE_URL: z
    .url({ protocol: /^https$/, error: "must be an https:// address" })
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .refine(
      (entries) => entries.every(isProxyRange),
      "must list the proxy's own addresses or ranges, like 127.0.0.1,10.0.0.0/8",
    )
    .default(["127.0.0.1", "::1"]),
  ALLOWED_EMAILS: z
    .string()
    .toLowerCase()
    .transform((list) =>
      list
        .split(/[\s,;]+/)
        .filter(Boolean)
        .map((entry) => (entry.includes("@") ? entry : `@${entry}`)),
    )
    .refine(
      (entries) =>
        entries.every(
          (entry) => z.email().safeParse(entry.replace(/^@/, "any@")).success,
        ),
      "must list addresses or domains, like me@example.org,club.example",
    )
    .optional(),
  ACCOUNT_QUOTA_MB: z.coerce
    .number(QUOTA_RULE)
    .positive(QUOTA_RULE)
    .default(10_000),
});

function isLoopback(host: string): boolean {
  if (host === "localhost") return true;
  return isAddress(host) && ipaddr.process(host).range() === "loopback";
}

/** Codes and the mail password cross no network in the clear, unless the operator says so. */
function mustEncrypt({ hostname, searchParams }: URL): boolean {
  return (
    !isLoopback(hostname.replace(/^\[|\]$/g, "")) &&
    searchParams.get("requireTLS") !== "false"
  );
}

/** Throws one plain sentence about the first setting that is wrong. */
export function readConfig(env: Variables): Config {
  const settings = parseSettings(settingsSchema, env);
  const { HOST, SMTP_URL, MAIL_FROM, PUBLIC_URL } = settings;
  if (SMTP_URL && !MAIL_FROM)
    throw new Error(
      "SMTP_URL needs MAIL_FROM, the address that sends the codes.",
    );
  if (!isLoopback(HOST) && !SMTP_URL)
    throw new Error(
      `Listening on ${HOST} needs SMTP_URL; without mail the server stays on 127.0.0.1.`,
    );
  if (!isLoopback(HOST) && !PUBLIC_URL)
    throw new Error(
      `Listening on ${HOST} needs PUBLIC_URL, the address at which riders reach this server.`,
    );
  return {
    host: HOST,
    port: settings.PORT,
    dataDir: resolve(settings.DATA_DIR),
    webDir: resolve(settings.WEB_DIR),
    databaseUrl: settings.DATABASE_URL,
    publicUrl: PUBLIC_URL?.origin,
    secret: settings.SECRET,
    smtp:
      SMTP_URL && MAIL_FROM
        ? {
            url: SMTP_URL,
            from: MAIL_FROM,
            requireTLS: mustEncrypt(new URL(SMTP_URL)),
          }
        : undefined,
    trustedProxies: settings.TRUST_PROXY,
    allowedEmails: settings.ALLOWED_EMAILS,
    quotaBytes: settings.ACCOUNT_QUOTA_MB * 1e6,
    providers: readProviders(env),
    mapStyleUrl: settings.MAP_STYLE_URL,
  };
}
