import type { KindName, SyncRecord } from "@ride-tracker/core/contract";
import assert from "node:assert/strict";

interface Edit {
  field: string;
  /** No two edits write the same value. */
  value: string | number;
  replaced: unknown;
}

interface PrivacyEdit {
  phone: number;
  isPublic: boolean;
  /** The other phones' privacy edits that no server had received yet. */
  cannotHaveSeen: PrivacyEdit[];
  received: boolean;
}

/** What riders did to one record, kept apart from the code under test. */
export class RecordStory {
  deleted = false;
  /** What a later release added to it, unless a restore has taken that back. */
  addedField?: string;
  /** A phone was copied while it had an edit of this record pending, so two phones sent that. */
  editWasCopied = false;
  readonly edits: Edit[] = [];
  private readonly privacyEdits: PrivacyEdit[] = [];

  constructor(
    readonly kind: KindName,
    readonly files: { track?: Uint8Array; original?: Uint8Array },
  ) {}

  setPrivacy(phone: number, isPublic: boolean): void {
    const cannotHaveSeen = this.privacyEdits.filter(
      (edit) => edit.phone !== phone && !edit.received,
    );
    this.privacyEdits.push({
      phone,
      isPublic,
      cannotHaveSeen,
      received: false,
    });
  }

  /** A request from `phone` is about to tell the server about this record. */
  sentBy(phone: number): void {
    for (const edit of this.privacyEdits)
      if (edit.phone === phone) edit.received = true;
  }

  /** `orderly`: no clock ran behind, stepped, or ran ahead under a late request. */
  check(record: SyncRecord | undefined, orderly: boolean): void {
    assert(record, `a saved ${this.kind} is missing`);
    assert.equal(record.deleted, this.deleted, "deleted");
    if (this.deleted) return;
    if (this.addedField)
      assert(
        record[this.addedField],
        "an edit dropped a later release's field",
      );
    for (const field of new Set(this.edits.map((edit) => edit.field))) {
      const edits = this.edits.filter((edit) => edit.field === field);
      assert(
        edits.some(({ value }) => value === record[field]),
        `every edit of ${field} is lost`,
      );
      if (orderly || !this.editWasCopied)
        assert(
          !edits.some(({ replaced }) => replaced === record[field]),
          `an overwritten ${field} came back`,
        );
      if (orderly)
        assert.equal(
          record[field],
          edits.at(-1)?.value,
          `the newest ${field} did not win`,
        );
    }
    if (record.isPublic)
      assert(this.mayBePublic(), "a ride is public against the rider's will");
  }

  /** The notes that no rider wrote over, and that lost all the same. */
  lostNotes({ notes }: SyncRecord): Edit[] {
    return this.edits.filter(
      ({ field, value }) =>
        !this.deleted &&
        field === "notes" &&
        value !== notes &&
        !this.edits.some(({ replaced }) => replaced === value),
    );
  }

  private mayBePublic(): boolean {
    const lastOfEachPhone = new Map(
      this.privacyEdits.map((edit) => [edit.phone, edit]),
    );
    const standing = [...lastOfEachPhone.values()].filter(
      ({ isPublic }) => !isPublic,
    );
    return this.privacyEdits.some(
      (publication, when) =>
        publication.isPublic &&
        standing.every(
          (edit) =>
            this.privacyEdits.indexOf(edit) < when &&
            !publication.cannotHaveSeen.includes(edit),
        ),
    );
  }
}
