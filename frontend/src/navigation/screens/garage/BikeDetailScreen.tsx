import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ErrorNotice,
  Metric,
  Notice,
  RoundButton,
  Screen,
  Section,
  Text,
} from "../../../components";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { useFormat } from "../../../i18n";
import type { RouteProps } from "../../routes";
import { History } from "./History";
import { PartCard } from "./PartCard";
import { WithBike } from "./WithBike";

export function BikeDetailScreen({
  route,
  navigation,
}: RouteProps<"BikeDetail">): ReactNode {
  const { bikeId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const archive = useStoreMutation((store, archived: boolean) =>
    store.write((writer) => writer.update("bike", bikeId, { archived })),
  );
  return (
    <WithBike bikeId={bikeId}>
      {(bike) => (
        <Screen
          overline={t(`garage.types.${bike.type}`)}
          title={bike.name}
          topRight={
            <RoundButton
              icon="pencil"
              label={t("garage.editBike")}
              onPress={() => navigation.navigate("BikeForm", { bikeId })}
            />
          }
        >
          {bike.archived && (
            <Notice icon="archive" message={t("garage.archivedMessage")} />
          )}
          <Metric
            size="stat"
            label={t("garage.totalDistance")}
            figure={format.kilometers(bike.totalKm, 1)}
          />
          <Section title={t("garage.components")}>
            {bike.parts.length === 0 && (
              <Text color="secondary">{t("garage.componentsEmpty")}</Text>
            )}
            {bike.parts.map((part) => (
              <PartCard key={part.id} part={part} />
            ))}
            <Button
              variant="dashed"
              icon="plus"
              label={t("garage.addComponent")}
              onPress={() => navigation.navigate("ComponentForm", { bikeId })}
            />
          </Section>
          {bike.parts.length + bike.history.length > 0 && (
            <History entries={bike.history} />
          )}
          <ErrorNotice title={t("common.notSaved")} error={archive.error} />
          <Button
            variant="link"
            label={t(bike.archived ? "garage.unarchive" : "garage.archive")}
            onPress={() => archive.mutate(!bike.archived)}
          />
        </Screen>
      )}
    </WithBike>
  );
}
