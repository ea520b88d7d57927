import { profilePath } from "@ride-tracker/core/contract";
import type { Stored } from "@ride-tracker/core/store";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ErrorNotice,
  Icon,
  Row,
  RowGroup,
  showToast,
  SwitchRow,
} from "../../../components";
import { useAccountDetails } from "../../../hooks/useAccountDetails";
import { useUpdateProfile } from "../../../hooks/useProfileEdits";
import { HandleSheet } from "./HandleSheet";

export function PublicProfileGroup({
  profile,
}: {
  profile: Stored<"profile">;
}): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  const details = useAccountDetails().data;
  const [choosing, setChoosing] = useState(false);
  const link =
    details?.handle && details.publicUrl + profilePath(details.handle);
  const isWaiting =
    profile.syncState !== "synced" && (profile.isPublic || link);

  const setPublic = (isPublic: boolean): void => {
    update.mutate({ isPublic });
    if (isPublic && details && !link) setChoosing(true);
  };
  const copy = async (url: string): Promise<void> => {
    const copied = await setStringAsync(url).catch(() => false);
    showToast(t(copied ? "account.linkCopied" : "errors.unexpected"));
  };

  return (
    <>
      <RowGroup
        title={t("account.sharing")}
        footnote={t(isWaiting ? "account.publicWaiting" : "account.publicHint")}
      >
        <SwitchRow
          label={t("account.publicProfile")}
          value={profile.isPublic}
          onChange={setPublic}
        />
        <Row
          label={t("account.handle")}
          value={details?.handle ?? t("account.noHandle")}
          onPress={() => setChoosing(true)}
        />
        {profile.isPublic && link ? (
          <Row
            label={t("account.copyLink")}
            detail={link}
            right={<Icon name="content-copy" size={20} color="secondary" />}
            onPress={() => void copy(link)}
          />
        ) : null}
      </RowGroup>
      <ErrorNotice title={t("common.notSaved")} error={update.error} />
      {choosing && (
        <HandleSheet
          current={details?.handle ?? null}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
