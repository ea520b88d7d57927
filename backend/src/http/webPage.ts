import type { Language } from "@ride-tracker/core/contract";
import escapeHtml from "escape-html";
import type { FastifyReply, FastifyRequest } from "fastify";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Config } from "../config/config";
import { preferredLanguage } from "../i18n";

export interface LinkPreview {
  title: string;
  description: string;
  url: string;
}

// Most of those that draw link previews accept anything, as API clients do.
const PREVIEWERS = /bot\b|facebookexternalhit|whatsapp|mastodon/i;

const indexPage = ({ webDir }: Config): string => join(webDir, "index.html");

export function wantsPage(
  { headers }: FastifyRequest,
  config: Config,
): boolean {
  const asksForHtml =
    headers.accept?.includes("text/html") ||
    PREVIEWERS.test(headers["user-agent"] ?? "");
  return asksForHtml && existsSync(indexPage(config));
}

export function pageLanguage({ headers }: FastifyRequest): Language {
  return preferredLanguage(headers["accept-language"]);
}

function withPreview(html: string, preview: LinkPreview): string {
  const tags = Object.entries({ ...preview, type: "website" }).map(
    ([name, text]) =>
      `<meta property="og:${name}" content="${escapeHtml(text)}">`,
  );
  // A function, because `$` in a replacement string would mean something.
  return html.replace(
    /<title>.*?<\/title>/s,
    () => `<title>${escapeHtml(preview.title)}</title>${tags.join("")}`,
  );
}

/** A server without a public address is someone's trial, and no real rider's. */
function withSimulator(html: string, { publicUrl }: Config): string {
  return publicUrl
    ? html
    : html.replace("</head>", '<meta name="simulator"></head>');
}

/** Answers with the web app, which reads its own address to know what to show. */
export async function sendPage(
  reply: FastifyReply,
  config: Config,
  preview?: LinkPreview,
): Promise<never> {
  const html = withSimulator(
    await readFile(indexPage(config), "utf8"),
    config,
  ).replace('<html lang="en"', `<html lang="${pageLanguage(reply.request)}"`);
  return reply
    .type("text/html; charset=utf-8")
    .send(preview ? withPreview(html, preview) : html) as never;
}
