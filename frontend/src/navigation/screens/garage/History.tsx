import {
  isRemovable,
  removeEntry,
  type HistoryEntry,
} from "@ride-tracker/core/garage";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyBox,
  ErrorNotice,
  Row,
  RowGroup,
  Section,
  showToast,
  useConfirm,
} from "../../../components";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { useFormat } from "../../../i18n";
import { partName } from "../../../i18n/names";

export function History({ entries }: { entries: HistoryEntry[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const remove = useStoreMutation(async (store, entry: HistoryEntry) => {
    if (!isRemovable(entry, entries))
      return showToast(t("garage.removeLaterFirst"));
    const confirmed = await confirm({
      title: t("garage.removeEntry"),
      message: t(`garage.work.${entry.type}.undo`),
      confirmLabel: t("garage.remove"),
    });
    if (confirmed) await removeEntry(store, entry.id);
  });
  if (entries.length === 0)
    return (
      <Section title={t("garage.history")}>
        <EmptyBox message={t("garage.historyEmpty")} />
      </Section>
    );
  return (
    <Section title={t("garage.history")}>
      <RowGroup footnote={t("garage.historyHint")}>
        {entries.map((entry) => (
          <Row
            key={entry.id}
            icon={entry.type === "service" ? "wrench" : "autorenew"}
            label={t(`garage.work.${entry.type}.entry`, {
              part: partName(entry.part),
            })}
            detail={[format.date(entry.date), entry.note]
              .filter(Boolean)
              .join("\n")}
            value={format.kilometers(entry.bikeKm).text}
            onPress={() => remove.mutate(entry)}
          />
        ))}
      </RowGroup>
      <ErrorNotice title={t("common.notSaved")} error={remove.error} />
    </Section>
  );
}
