import { PbfWriter } from "pbf";
import { deflateSync } from "node:zlib";

// The few parts of https://wiki.openstreetmap.org/wiki/PBF_Format that a small extract needs.

const WAY = 1;
const deltasOf = (ids) => ids.map((id, index) => id - (ids[index - 1] ?? 0));

function message(write) {
  const writer = new PbfWriter();
  write(writer);
  return writer.finish();
}

function fileBlock(type, content) {
  const blob = message((writer) => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = message((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function dataBlock(field, elements, writeRest) {
  const strings = new Map([["", 0]]);
  const indexOf = (text) =>
    strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = message((writer) => {
    for (const element of elements) {
      const tags = element.tags ?? {};
      const bytes = message((inner) => {
        inner.writePackedVarint(2, Object.keys(tags).map(indexOf));
        inner.writePackedVarint(3, Object.values(tags).map(indexOf));
        writeRest(inner, element, indexOf);
      });
      writer.writeBytesField(field, bytes);
    }
  });
  const table = message((writer) => {
    for (const text of strings.keys()) writer.writeStringField(1, text);
  });
  const block = message((writer) => {
    writer.writeBytesField(1, table);
    writer.writeBytesField(2, group);
  });
  return fileBlock("OSMData", block);
}

/** `nodes`: `{id, lat, lon, tags?}`; `ways`: `{id, refs, tags}`; `relations` of ways: `{id, members, tags}`; each in order of id. */
export function encodeOsmPbf({ nodes, ways, relations = [] }) {
  return Buffer.concat([
    fileBlock(
      "OSMHeader",
      message((writer) => writer.writeStringField(4, "OsmSchema-V0.6")),
    ),
    dataBlock(1, nodes, (writer, { id, lat, lon }) => {
      writer.writeSVarintField(1, id);
      writer.writeSVarintField(8, Math.round(lat * 1e7));
      writer.writeSVarintField(9, Math.round(lon * 1e7));
    }),
    dataBlock(3, ways, (writer, { id, refs }) => {
      writer.writeVarintField(1, id);
      writer.writePackedSVarint(8, deltasOf(refs));
    }),
    dataBlock(4, relations, (writer, { id, members }, indexOf) => {
      writer.writeVarintField(1, id);
      writer.writePackedVarint(
        8,
        members.map(({ role }) => indexOf(role)),
      );
      writer.writePackedSVarint(9, deltasOf(members.map(({ ref }) => ref)));
      writer.writePackedVarint(
        10,
        members.map(() => WAY),
      );
    }),
  ]);
}
