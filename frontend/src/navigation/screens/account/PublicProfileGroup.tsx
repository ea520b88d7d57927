import { profilePath } from "@ride-tracker/core/contract";
import type { Stored } from "@ride-tracker/core/store";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPublicProfile } from "../../../api/publicPages";
import {
  ErrorNotice,
  Icon,
  Row,
  RowGroup,
  showToast,
  SwitchRow,
} from "../../../components";
import { useAccountDetails } from "../../../hooks/useAccountDetails";
import { useLinkCheck } from "../../../hooks/useLinkCheck";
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
  const handle = details?.handle;
  const link = handle ? details.publicUrl + profilePath(handle) : undefined;
  const { checkAgain } = useLinkCheck(profile, link, () =>
    getPublicProfile(handle ?? "", 0),
  );
  const isWaiting = profile.syncState !== "synced" && profile.isPublic;
  const hint = isWaiting ? "account.publicWaiting" : "account.publicHint";

  const setPublic = (isPublic: boolean): void => {
    update.mutate({ isPublic });
    if (isPublic && details && !link) setChoosing(true);
  };
  const copy = async (url: string): Promise<void> => {
    const copied = await setStringAsync(url).catch(() => false);
    if (!copied) return showToast(t("errors.unexpected"));
    showToast(
      t((await checkAgain()) ? "account.linkCopied" : "share.notConfirmed"),
    );
  };

  return (
    <>
      <RowGroup
        title={t("account.sharing")}
        footnote={t(
          profile.visibility === "stillPublic"
            ? "sync.profileStillPublic"
            : hint,
        )}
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
