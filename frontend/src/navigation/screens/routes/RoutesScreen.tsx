import { useNavigation } from "@react-navigation/native";
import type { RouteSummary } from "@ride-tracker/core/routes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import {
  AddCard,
  Button,
  Card,
  Loaded,
  Screen,
  Text,
  TitleBlock,
  useContentStyle,
} from "../../../components";
import { useRoutes } from "../../../hooks/useRoutes";
import type { RouteProps } from "../../routes";
import { RouteFigures } from "./RouteFigures";

export function RoutesScreen({ navigation }: RouteProps<"Routes">): ReactNode {
  const { t } = useTranslation();
  const routes = useRoutes();
  const header = (
    <View style={styles.cards}>
      <TitleBlock
        title={t("routes.title")}
        hint={routes.data?.length === 0 ? t("routes.emptyHint") : undefined}
      />
      <AddCard
        label={t("routes.plan")}
        onPress={() => navigation.navigate("RoutePlanner")}
      />
      <Button
        variant="plain"
        size="medium"
        icon="tray-arrow-down"
        label={t("routes.import")}
        onPress={() => navigation.navigate("Import", { as: "route" })}
      />
      <Loaded query={routes}>{() => null}</Loaded>
    </View>
  );
  return (
    <Screen layout="bare">
      <FlatList
        data={routes.data}
        renderItem={({ item }) => <RouteCard route={item} />}
        ListHeaderComponent={header}
        contentContainerStyle={[useContentStyle(), styles.cards]}
      />
    </Screen>
  );
}

function RouteCard({ route }: { route: RouteSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      variant="list"
      onPress={() => navigation.navigate("RouteDetail", { routeId: route.id })}
    >
      <Text variant="overline">
        {t(`routes.modes.${route.mode}`)}
        {route.surfaceCount > 0 &&
          ` · ${t(`routes.profiles.${route.profile}`)}`}
      </Text>
      <Text
        variant="cardTitle"
        role="none"
        numberOfLines={2}
        style={styles.name}
      >
        {route.name}
      </Text>
      <RouteFigures route={route} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 14 },
  name: { marginTop: 4, marginBottom: 14 },
});
