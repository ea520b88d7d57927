import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Bar,
  Button,
  Card,
  ErrorNotice,
  Notice,
  Screen,
  Section,
  StatRow,
  Text,
} from "../../../components";
import { BikeChips } from "../../../components/BikeChips";
import type { PickedFile } from "../../../device/fileTypes";
import { useBikes } from "../../../hooks/useBikes";
import { useFormat } from "../../../i18n";
import { BatchOutcomes } from "./BatchOutcomes";
import { useBatchImport } from "./useBatchImport";

/** Several files, or a zip: all become rides, with one bike. */
export function BatchImport({
  files,
  onDone,
}: {
  files: PickedFile[];
  onDone(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasBikes = useBikes().data?.some((bike) => !bike.archived);
  const [bikeId, setBikeId] = useState<string | null>(null);
  const { run, done, outcomes, cancel } = useBatchImport(files);
  const imported = outcomes.filter(({ result }) => result === "imported");
  const skipped = outcomes.filter(({ result }) => result === "skipped");
  const start = (): void => run.mutate(bikeId);

  function footer(): ReactNode {
    if (run.isIdle)
      return <Button commits label={t("files.batch.start")} onPress={start} />;
    if (run.isPending)
      return (
        <Button
          commits
          variant="outline"
          label={t("common.cancel")}
          onPress={cancel}
        />
      );
    return <Button commits label={t("common.done")} onPress={onDone} />;
  }

  return (
    <Screen back="close" title={t("files.title")} footer={footer()}>
      <Card style={{ gap: 12 }}>
        <Text variant="rowTitle">
          {files.length > 1
            ? t("files.batch.chosen", { number: files.length })
            : files[0].name}
        </Text>
        {run.isIdle ? (
          <Text variant="small" color="secondary">
            {t("files.batch.hint")}
          </Text>
        ) : (
          <StatRow
            stats={[
              [t("files.batch.imported"), format.number(imported.length)],
              [t("files.batch.skipped"), format.number(skipped.length)],
            ]}
          />
        )}
        {run.isPending && <Bar progress={done} label={t("files.reading")} />}
      </Card>
      {run.isIdle && hasBikes && (
        <Section title={t("garage.bike")}>
          <BikeChips value={bikeId} onChange={setBikeId} />
        </Section>
      )}
      {run.data === false && <Notice message={t("files.batch.cancelled")} />}
      <ErrorNotice error={run.error} onRetry={start} />
      {!run.isPending && (
        <>
          <BatchOutcomes
            title={t("files.batch.withWarning")}
            outcomes={imported}
          />
          <BatchOutcomes title={t("files.batch.skipped")} outcomes={skipped} />
        </>
      )}
    </Screen>
  );
}
