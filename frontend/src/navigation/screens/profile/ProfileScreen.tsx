import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Identity,
  Loaded,
  Notice,
  Screen,
  Skeleton,
  StatRow,
} from "../../../components";
import { useAccount } from "../../../context/AccountContext";
import { useProfile } from "../../../hooks/useProfile";
import { useProgress } from "../../../hooks/useProgress";
import { useFormat } from "../../../i18n";
import type { RouteProps } from "../../routes";
import { ExportEverything } from "../account/ExportEverything";
import { PublicProfileGroup } from "../account/PublicProfileGroup";
import { SettingGroups } from "./SettingGroups";
import { SignOut } from "./SignOut";

function Totals(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Loaded query={useProgress()} skeleton={<Skeleton height={56} />}>
      {({ level, total }) => (
        <StatRow
          stats={[
            [t("profile.level"), format.number(level.level)],
            [t("profile.rides"), format.number(total.rides)],
            [t("profile.total"), format.kilometersDone(total.km)],
          ]}
        />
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
      <ExportEverything />
      <SignOut />
      <Button
        variant="dangerLink"
        label={t("account.delete")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </Screen>
  );
}
