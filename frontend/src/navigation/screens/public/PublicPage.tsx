import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Loaded, PageNotice, Screen, Text } from "../../../components";

export function PublicPage<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen back={navigation.canGoBack() && "back"}>
      <Loaded query={query}>
        {(data) =>
          data ? (
            children(data)
          ) : (
            <PageNotice
              icon="lock-outline"
              title={t("viewer.missingTitle")}
              message={t("viewer.missing")}
            />
          )
        }
      </Loaded>
      <Text variant="overline" center>
        {t("common.appName")}
      </Text>
    </Screen>
  );
}
