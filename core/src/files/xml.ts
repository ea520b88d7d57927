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
/** Far above any point. What is much larger, such as an embedded photo, is skipped. */
const MAX_ELEMENT_LENGTH = 256 * 1024;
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

function parseAt(text: string, pos: number): (TNode & { pos: number }) | null {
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

/** Parses elements in order, and shows txml so little of `xml` that no tree can be large. */
function elementParser(
  xml: string,
): (pos: number) => { node: TNode; end: number } | null {
  let [from, to, text] = [0, 0, ""];
  return (pos) => {
    if (to < xml.length && to - pos < MAX_ELEMENT_LENGTH) {
      from = pos;
      to = Math.min(pos + 2 * MAX_ELEMENT_LENGTH, xml.length);
      text = xml.slice(from, to) + RAW_TEXT_ENDS;
    }
    const node = parseAt(text, pos - from);
    const end = from + (node?.pos ?? 0);
    return node && end > pos && end <= to ? { node, end } : null;
  };
}

/** Where the element at `pos` ends, going by the tags of its own name alone; -1 if it never does. */
function endOfElement(xml: string, pos: number, tagName: string): number {
  if (!/^[\w:-]{1,99}$/.test(tagName)) return -1;
  const tags = new RegExp(`<(/?)${tagName}(?:\\s[^<>]*)?>`, "g");
  tags.lastIndex = pos;
  let depth = 0;
  for (let tag; (tag = tags.exec(xml));) {
    if (!tag[0].endsWith("/>")) depth += tag[1] ? -1 : 1;
    if (depth === 0) return tags.lastIndex;
  }
  return -1;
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
  const parseElement = elementParser(xml);
  const tagName = /[^\s/>]*/y;
  const open: string[] = [];
  let pos = xml.indexOf("<");
  while (pos >= 0) {
    const start = pos;
    const mark = xml[pos + 1];
    if (mark === "!" || mark === "?") {
      const [, end] = NOT_ELEMENTS.find(([begin]) =>
        xml.startsWith(begin, start),
      )!;
      pos = xml.indexOf(end, pos);
      if (/^<!(ENTITY|DOCTYPE[^[]*\[)/i.test(xml.slice(start, pos)))
        throw new RideFileError("entities");
    } else if (mark === "/") {
      open.pop();
      if (open.length === 0) return;
      pos++;
    } else {
      tagName.lastIndex = pos + 1;
      const [tag] = tagName.exec(xml)!;
      const name = localName(tag);
      const depth = open.length + 1;
      if (depth === 1 || containers.has(name)) {
        if (depth > MAX_XML_DEPTH) throw new RideFileError("tooDeep");
        yield { type: "open", name, depth };
        pos = xml.indexOf(">", pos);
        if (xml[pos - 1] !== "/") open.push(name);
        if (open.length === 0) return;
      } else {
        const element = parseElement(pos);
        if (element) {
          const { node, end } = element;
          checkDepth(node, depth);
          const parent = open[open.length - 1];
          yield { type: "element", name, node, parent, done: end / xml.length };
        }
        pos = element?.end ?? endOfElement(xml, pos, tag);
        // An element that txml could not read is damaged, unless it was too large.
        if (!element && pos - start < MAX_ELEMENT_LENGTH) break;
      }
    }
    if (pos >= 0) pos = xml.indexOf("<", pos);
  }
  yield { type: "cutOff" };
}
