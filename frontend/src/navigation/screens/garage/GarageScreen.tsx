import { useNavigation } from "@react-navigation/native";
import type { GarageBike } from "@ride-tracker/core/garage";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AddCard,
  Card,
  Loaded,
  Metric,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from "../../../components";
import { ServiceReminders } from "../../../components/ServiceReminders";
import { useGarage } from "../../../hooks/useBikes";
import { useFormat } from "../../../i18n";
import type { RouteProps } from "../../routes";

export function GarageScreen({ navigation }: RouteProps<"Garage">): ReactNode {
  const { t } = useTranslation();
  const garage = useGarage();
  const cards = (archived: boolean): ReactNode[] =>
    (garage.data ?? [])
      .filter((bike) => bike.archived === archived)
      .map((bike) => <BikeCard key={bike.id} bike={bike} />);
  const archived = cards(true);
  return (
    <Screen
      title={t("garage.title")}
      hint={garage.data?.length === 0 ? t("garage.emptyHint") : undefined}
    >
      <ServiceReminders />
      <Loaded query={garage}>
        {() => (
          <View style={styles.cards}>
            {cards(false)}
            <AddCard
              label={t("garage.addBike")}
              onPress={() => navigation.navigate("BikeForm")}
            />
          </View>
        )}
      </Loaded>
      <RowGroup>
        <Row
          icon="bluetooth"
          label={t("sensors.title")}
          detail={t("sensors.summary")}
          onPress={() => navigation.navigate("Sensors")}
        />
      </RowGroup>
      {archived.length > 0 && (
        <Section title={t("garage.archived")}>{archived}</Section>
      )}
    </Screen>
  );
}

function BikeCard({ bike }: { bike: GarageBike }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card
      variant="list"
      onPress={() => navigation.navigate("BikeDetail", { bikeId: bike.id })}
    >
      <Text variant="overline">{t(`garage.types.${bike.type}`)}</Text>
      <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
        {bike.name}
      </Text>
      <Metric
        label={t("garage.totalDistance")}
        figure={format.kilometers(bike.totalKm)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 14 },
  name: { marginTop: 4, marginBottom: 16 },
});
