import type { KindName } from "@ride-tracker/core/contract";
import { selectRows, type Writer } from "@ride-tracker/core/store";
import { RecordStory } from "./expectations";
import { FIT_FILE, rideOfSize, SAMPLES, uniqueValue } from "./records";
import type { Step } from "./steps";

export type RiderStep = Extract<
  Step,
  { action: "save" | "edit" | "togglePublic" | "delete" }
>;
/** Adds a change to its record's story, once it has committed. */
type Note = (() => unknown) | undefined;

/** Makes the riders' changes, and remembers them. */
export class Riders {
  readonly stories = new Map<string, RecordStory>();
  private edits = 0;

  constructor(private readonly newId: () => string) {}

  async write(step: RiderStep, phone: number, writer: Writer): Promise<Note> {
    const { kind } = step;
    if (step.action === "save")
      return this.save(kind, step.large, phone, writer);
    const rows = await selectRows(
      writer.sql,
      "WHERE kind = ? AND NOT deleted ORDER BY id",
      [kind],
    );
    const record = rows[step.pick % rows.length]?.record;
    const story = this.stories.get(record?.id);
    if (!story) return undefined;
    if (step.action === "delete") {
      await writer.remove(kind, record.id);
      return () => (story.deleted = true);
    }
    if (step.action === "togglePublic") {
      await writer.update(step.kind, record.id, { isPublic: !record.isPublic });
      return () => story.setPrivacy(phone, !record.isPublic);
    }
    const field = kind === "ride" && step.notes ? "notes" : SAMPLES[kind].field;
    if (!field) return undefined;
    const value = uniqueValue(kind, ++this.edits);
    await writer.update(kind, record.id, { [field]: value });
    return () => story.edits.push({ field, value, replaced: record[field] });
  }

  private async save(
    kind: KindName,
    large: boolean,
    phone: number,
    writer: Writer,
  ): Promise<Note> {
    const { id = this.newId(), field, fields } = SAMPLES[kind];
    const value = uniqueValue(kind, ++this.edits);
    const made = {
      ...fields(large),
      ...(field && { [field]: value }),
    } as never;
    const files = {
      track: rideOfSize(large).track,
      original: large ? FIT_FILE : undefined,
    };
    const created = await (kind === "ride"
      ? writer.createRide(id, made, files.track, files.original)
      : writer.create(kind, id, made));
    if (!created) return undefined;
    return () => {
      const story =
        this.stories.get(id) ??
        new RecordStory(kind, kind === "ride" ? files : {});
      this.stories.set(id, story);
      if (field) story.edits.push({ field, value, replaced: undefined });
      if (kind === "profile") story.setPrivacy(phone, false);
    };
  }
}
