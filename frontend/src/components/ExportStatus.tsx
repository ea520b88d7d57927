import type { ApiClient } from "@ride-tracker/core/api";
import { exportAll, type ExportReport } from "@ride-tracker/core/archive";
import type { Store } from "@ride-tracker/core/store";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shareLargeFile } from "../device/files";
import { pacedProgress } from "../utils/pacedProgress";
import { ErrorNotice, Notice } from "./Notice";
import { Bar } from "./Progress";

const ZIP = {
  name: "bike-ride-tracker.zip",
  mimeType: "application/zip",
  uti: "public.zip-archive",
};

interface Exporting {
  start(): void;
  isPending: boolean;
  done: number;
  report?: ExportReport;
  error: unknown;
}

export function useExportEverything(
  account: () => Promise<{ store: Store; api?: ApiClient }>,
): Exporting {
  const [done, setDone] = useState(0);
  const { mutate, isPending, data, error } = useMutation({
    async mutationFn() {
      setDone(0);
      const { store, api } = await account();
      return shareLargeFile(ZIP, (write) =>
        exportAll(store, { write, api, onProgress: pacedProgress(setDone) }),
      );
    },
  });
  return {
    start: () => void (isPending || mutate()),
    isPending,
    done,
    report: data,
    error,
  };
}

/** An export's progress, and then what it lacks. */
export function ExportStatus({
  exporting: { isPending, done, report, error },
}: {
  exporting: Exporting;
}): ReactNode {
  const { t } = useTranslation();
  if (isPending) return <Bar progress={done} label={t("share.preparing")} />;
  if (!report)
    return <ErrorNotice title={t("files.export.failed")} error={error} />;
  const lacks = (["withoutTrack", "withoutOriginal"] as const)
    .filter((what) => report[what] > 0)
    .map((what) => t(`files.everything.${what}`, { number: report[what] }));
  return (
    <Notice
      tone={lacks.length > 0 ? "warning" : "info"}
      message={[
        t("files.everything.done", { number: report.rides }),
        ...lacks,
      ].join("\n")}
    />
  );
}
