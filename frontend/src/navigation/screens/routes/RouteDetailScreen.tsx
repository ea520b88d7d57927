import { useNavigation } from "@react-navigation/native";
import { toPosition } from "@ride-tracker/core/geo";
import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Chip,
  ChipRow,
  ErrorNotice,
  Loaded,
  PageNotice,
  Screen,
  TitleBlock,
  useConfirm,
} from "../../../components";
import { radius } from "../../../constants/theme";
import { useStoreMutation } from "../../../hooks/useStoreMutation";
import { useRecord } from "../../../hooks/useStoreQuery";
import type { RouteProps } from "../../routes";
import { RouteAnalysis } from "./RouteAnalysis";
import { RouteFigures } from "./RouteFigures";
import { RouteMap } from "./RouteMap";
import { RouteMenu } from "./RouteMenu";

function RouteContent({ route }: { route: Stored<"route"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.heading}>
        <TitleBlock title={route.name} />
        <ChipRow>
          <Chip label={t(`routes.modes.${route.mode}`)} />
          {route.surfaces.length > 0 && (
            <Chip label={t(`routes.profiles.${route.profile}`)} />
          )}
        </ChipRow>
      </View>
      <RouteMap
        geometry={route.geometry}
        stops={route.waypoints.map(toPosition)}
        interactive={false}
        style={styles.map}
      />
      <RouteFigures route={route} size="stat" />
      <RouteAnalysis route={route} />
    </>
  );
}

export function RouteDetailScreen({
  route: { params },
}: RouteProps<"RouteDetail">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const query = useRecord("route", params.routeId);
  const removal = useStoreMutation((store) =>
    store.write((writer) => writer.remove("route", params.routeId)),
  );

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: t("routes.deleteTitle"),
      message: t("routes.deleteMessage"),
      confirmLabel: t("common.delete"),
    });
    if (sure) removal.mutate(undefined, { onSuccess: navigation.goBack });
  }

  const navigate = (
    <Button
      icon="navigation-variant"
      label={t("routes.navigate")}
      onPress={() => navigation.navigate("Recording", params)}
    />
  );
  return (
    <Screen
      footer={query.data && navigate}
      topRight={query.data && <RouteMenu route={query.data} />}
    >
      <Loaded query={query}>
        {(route) =>
          route ? (
            <>
              <RouteContent route={route} />
              <ErrorNotice error={removal.error} />
              <Button
                variant="dangerLink"
                label={t("routes.delete")}
                busy={removal.isPending}
                onPress={askToDelete}
              />
            </>
          ) : (
            !removal.isSuccess && (
              <PageNotice
                icon="map-marker-path"
                title={t("routes.missing")}
                message={t("routes.missingHint")}
              />
            )
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 12 },
  map: { height: 260, borderRadius: radius.tile },
});
