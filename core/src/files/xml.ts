import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";
import { parse, type TNode } from "txml/txml";
import { MAX_XML_DEPTH, RideFileError } from "./errors";

export type XmlEvent =
  | { type: "open"; name: string; depth: number }
  | { type: "element"; name: string; node: TNode; parent: string; done: number }
  | { type: "cutOff" };

/** txml treats these two as HTML does, and loops forever if it finds no end to one. */
const RAW_TEXT_ENDS = "</script></style>";
const NOT_ELEMENTS = [
  ["<!--", "-->"],
  ["<![CDATA[", "]]>"],
  ["<?", "?>"],
  ["<!", ">"],
];

export function decodeXml(bytes: Uint8Array): string {
  const encoding = getEncoding(bytes, { defaultEncoding: "utf-8" });
  return legacyHookDecode(bytes, encoding);
}

/** A tag's name in lower case, without its namespace prefix. */
export function localName(tagName: string): string {
  return tagName.slice(tagName.indexOf(":") + 1).toLowerCase();
}

export function textOf({ children }: TNode): string {
  return children.length === 1 && typeof children[0] === "string"
    ? children[0]
    : children.filter((child) => typeof child === "string").join(" ");
}

function checkDepth(node: TNode, depth: number): void {
  if (depth > MAX_XML_DEPTH) throw new RideFileError("tooDeep");
  for (const child of node.children) {
    if (typeof child !== "string") checkDepth(child, depth + 1);
  }
}

function parseElement(
  text: string,
  pos: number,
): (TNode & { pos: number }) | null {
  try {
    return parse(text, {
      pos,
      parseNode: true,
      setPos: true,
      decodeEntities: true,
      selfClosingTags: [],
    }) as unknown as TNode & { pos: number };
  } catch (error) {
    if (error instanceof RangeError) throw new RideFileError("tooDeep");
    return null;
  }
}

/**
 * Steps into the root and the `containers`, and has txml parse their other
 * children one at a time: the tree of a whole file would fill a phone's memory
 * and freeze its screen.
 */
export function* walkXml(
  xml: string,
  containers: ReadonlySet<string>,
): Generator<XmlEvent> {
  const text = xml + RAW_TEXT_ENDS;
  const tagName = /[^\s/>]*/y;
  const open: string[] = [];
  let pos = text.indexOf("<");
  while (pos >= 0 && pos < xml.length) {
    const start = pos;
    const mark = text[pos + 1];
    if (mark === "!" || mark === "?") {
      const [, end] = NOT_ELEMENTS.find(([begin]) =>
        text.startsWith(begin, start),
      )!;
      pos = text.indexOf(end, pos);
      if (/^<!(ENTITY|DOCTYPE[^[]*\[)/i.test(text.slice(start, pos)))
        throw new RideFileError("entities");
    } else if (mark === "/") {
      open.pop();
      if (open.length === 0) return;
      pos++;
    } else {
      tagName.lastIndex = pos + 1;
      const name = localName(tagName.exec(text)![0]);
      const depth = open.length + 1;
      if (depth === 1 || containers.has(name)) {
        if (depth > MAX_XML_DEPTH) throw new RideFileError("tooDeep");
        yield { type: "open", name, depth };
        pos = text.indexOf(">", pos);
        if (text[pos - 1] !== "/") open.push(name);
        if (open.length === 0) return;
      } else {
        const node = parseElement(text, pos);
        if (!node || node.pos <= pos || node.pos > xml.length) break;
        checkDepth(node, depth);
        pos = node.pos;
        const parent = open[open.length - 1];
        yield { type: "element", name, node, parent, done: pos / xml.length };
      }
    }
    if (pos >= 0) pos = text.indexOf("<", pos);
  }
  yield { type: "cutOff" };
}
