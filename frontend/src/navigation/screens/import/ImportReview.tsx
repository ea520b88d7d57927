import {
  isInFuture,
  RideFileError,
  saveImportAsRide,
  saveImportAsRoute,
  type PreparedImport,
} from "@ride-tracker/core/files";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Notice,
  OptionCards,
  Screen,
  Section,
  useConfirm,
} from "../../../components";
import { BikeChips } from "../../../components/BikeChips";
import { useBikes } from "../../../hooks/useBikes";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { useFormat } from "../../../i18n";
import { errorText } from "../../../i18n/errorText";
import type { RouteProps } from "../../routes";
import { FileCard } from "./FileCard";
import { fileErrorText } from "./fileErrorText";

type Kind = "ride" | "route";

interface ImportReviewProps extends Pick<RouteProps<"Import">, "navigation"> {
  prepared: PreparedImport;
  preferred?: Kind;
  onChooseAnother: () => void;
}

export function ImportReview({
  prepared,
  preferred = "ride",
  navigation,
  onChooseAnother,
}: ImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const hasBikes = useBikes().data?.some((bike) => !bike.archived);
  const hasTimes = prepared.figures !== null;
  const [kind, setKind] = useState<Kind>(hasTimes ? preferred : "route");
  const [openedAt] = useState(Date.now);
  const [bikeId, setBikeId] = useState<string | null>(null);

  const save = useStoreMutation(async (store) => {
    if (kind === "route") {
      const routeId = await saveImportAsRoute(store, prepared);
      return navigation.replace("RouteDetail", { routeId });
    }
    const rideId = await saveImportAsRide(store, prepared, {
      bikeId,
      insists: (saved) =>
        confirm({
          title: t("files.duplicateTitle"),
          message: t("files.duplicate", {
            name: saved.name,
            date: format.date(saved.startedAt, "day"),
          }),
          confirmLabel: t("files.importAnyway"),
        }),
    });
    if (rideId) navigation.replace("RideDetail", { rideId });
  });

  return (
    <Screen
      back="close"
      title={t("files.title")}
      footer={
        <>
          {save.error && (
            <Notice
              tone="error"
              title={t("files.notSaved")}
              message={
                save.error instanceof RideFileError
                  ? fileErrorText(save.error)
                  : errorText(save.error)
              }
            />
          )}
          <Button
            label={t(
              kind === "ride" ? "files.importRide" : "files.importRoute",
            )}
            busy={save.isPending}
            onPress={() => save.mutate()}
          />
        </>
      }
    >
      <FileCard prepared={prepared} />
      {prepared.cutOff && (
        <Notice
          tone="warning"
          title={t("files.cutOffTitle")}
          message={t("files.cutOff")}
        />
      )}
      {prepared.figures && isInFuture(prepared.figures, openedAt) && (
        <Notice tone="warning" message={t("files.batch.warnings.inFuture")} />
      )}
      {prepared.lineCount > 1 && (
        <Notice
          tone="warning"
          message={t("files.joined", { number: prepared.lineCount })}
        />
      )}
      {!hasTimes && <Notice message={t("files.errors.noTimes")} />}
      <Section title={t("files.saveAs")}>
        <OptionCards<Kind>
          label={t("files.saveAs")}
          value={kind}
          onChange={setKind}
          options={[
            {
              value: "ride",
              icon: "bike",
              label: t("files.ride"),
              hint: t("files.rideHint"),
              disabled: !hasTimes,
            },
            {
              value: "route",
              icon: "map-marker-path",
              label: t("files.route"),
              hint: t("files.routeHint"),
            },
          ]}
        />
      </Section>
      {kind === "ride" && hasBikes && (
        <Section title={t("garage.bike")}>
          <BikeChips value={bikeId} onChange={setBikeId} />
        </Section>
      )}
      <Button
        variant="link"
        label={t("files.chooseAnother")}
        disabled={save.isPending}
        onPress={onChooseAnother}
      />
    </Screen>
  );
}
