import type { Position } from "@ride-tracker/core/geo";
import { createReadStream } from "node:fs";
import type { TransformCallback } from "node:stream";
import { pipeline } from "node:stream/promises";
import { OSMTransform, type OSMOptions } from "osm-pbf-parser-node";

export type Tags = Partial<Record<string, string>>;

export interface Member {
  type: string;
  ref: number;
  role: string;
}

type Element = { id: number; tags?: Tags } & (
  | ({ type: "node" } & Position)
  | { type: "way"; refs: number[] }
  | { type: "relation"; members: Member[] }
  | { type?: undefined }
);

/** The library throws at a damaged block, which in a stream callback would end the process. */
class Parser extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    next: TransformCallback,
  ): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error as Error);
    }
  }
}

export async function eachElement(
  file: string,
  withTags: OSMOptions["withTags"],
  visit: (element: Element) => void,
): Promise<void> {
  await pipeline(
    createReadStream(file),
    new Parser({ withTags }, { readableHighWaterMark: 1 }),
    async (blocks: AsyncIterable<Element[]>) => {
      for await (const block of blocks) block.forEach(visit);
    },
  );
}
