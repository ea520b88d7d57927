import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Identity,
  Loaded,
  Metric,
  Notice,
  Screen,
  Skeleton,
} from "../../../components";
import { useAccount } from "../../../context/AccountContext";
import { useProfile } from "../../../hooks/useProfile";
import { useProgress } from "../../../hooks/useProgress";
import { useFormat } from "../../../i18n";
import type { RouteProps } from "../../routes";
import { PublicProfileGroup } from "../account/PublicProfileGroup";
import { SettingGroups } from "./SettingGroups";
import { SignOut } from "./SignOut";

function Totals(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Loaded query={useProgress()} skeleton={<Skeleton height={56} />}>
      {({ level, total }) => (
        <View style={styles.totals}>
          <Metric
            size="stat"
            label={t("profile.level")}
            figure={format.number(level.level)}
          />
          <Metric
            size="stat"
            label={t("profile.rides")}
            figure={format.number(total.rides)}
          />
          <Metric
            size="stat"
            label={t("profile.total")}
            figure={format.kilometersDone(total.km)}
          />
        </View>
      )}
    </Loaded>
  );
}

export function ProfileScreen({
  navigation,
}: RouteProps<"Profile">): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Screen>
      <Loaded query={useProfile()}>
        {(profile) =>
          profile ? (
            <>
              <Identity name={profile.displayName} detail={user.email} />
              <Totals />
              <SettingGroups profile={profile} />
              <PublicProfileGroup profile={profile} />
            </>
          ) : (
            <Notice
              title={t("profile.awaitedTitle")}
              message={t("profile.awaited")}
            />
          )
        }
      </Loaded>
      <SignOut />
      <Button
        variant="dangerLink"
        label={t("account.delete")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: "row", flexWrap: "wrap", columnGap: 40, rowGap: 16 },
});
