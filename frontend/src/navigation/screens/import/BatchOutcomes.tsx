import type { Outcome } from "@ride-tracker/core/archive";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Section, Text } from "../../../components";
import { t } from "../../../i18n";
import { fileFaultText } from "./fileErrorText";

const FILES_AT_FIRST = 5;
const FILES_AT_EACH_TAP = 100;

function remarksOn(outcome: Outcome): string[] {
  if (outcome.result === "imported")
    return outcome.warnings.map((warning) =>
      t(`files.batch.warnings.${warning}`),
    );
  const { reason } = outcome;
  return [
    reason === "duplicate" || reason === "otherSport"
      ? t(`files.batch.${reason}`)
      : fileFaultText(reason),
  ];
}

function Group({
  remark,
  files,
}: {
  remark: string;
  files: string[];
}): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FILES_AT_FIRST);
  return (
    <Card style={{ gap: 6 }}>
      <Text variant="rowTitle">{remark}</Text>
      <Text variant="caption" selectable>
        {files.slice(0, shown).join("\n")}
      </Text>
      {files.length > shown && (
        <Button
          size="small"
          variant="plain"
          label={t("files.batch.more", { number: files.length - shown })}
          onPress={() => setShown(shown + FILES_AT_EACH_TAP)}
        />
      )}
    </Card>
  );
}

/** The files of one result that there is something to say about, by what that is. */
export function BatchOutcomes({
  title,
  outcomes,
}: {
  title: string;
  outcomes: Outcome[];
}): ReactNode {
  const groups = new Map<string, string[]>();
  for (const outcome of outcomes)
    for (const remark of remarksOn(outcome)) {
      if (!groups.has(remark)) groups.set(remark, []);
      groups.get(remark)?.push(outcome.file);
    }
  if (groups.size === 0) return null;
  return (
    <Section title={title}>
      {[...groups].map(([remark, files]) => (
        <Group key={remark} remark={remark} files={files} />
      ))}
    </Section>
  );
}
