import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice, PermissionPrompt } from "../../../components";
import { StepPage, type StepPosition } from "./StepPage";
import type { Permission } from "./steps";

interface PermissionStepProps extends StepPosition {
  permission: Permission;
  error: unknown;
  onNext: () => void;
}

/** Moves on whatever the answer: a screen that needs the permission asks again. */
export function PermissionStep({
  permission,
  error,
  onNext,
  ...position
}: PermissionStepProps): ReactNode {
  const { t } = useTranslation();
  const { name, icon } = permission;
  const request = useMutation({ mutationFn: () => permission.request() });
  const footer = (
    <>
      <Button
        label={t(`onboarding.${name}.allow`)}
        busy={request.isPending}
        onPress={() => request.mutate(undefined, { onSettled: onNext })}
      />
      <Button variant="link" label={t("onboarding.notNow")} onPress={onNext} />
    </>
  );
  return (
    <StepPage {...position} footer={footer}>
      <PermissionPrompt
        icon={icon}
        title={t(`onboarding.${name}.title`)}
        message={t(`onboarding.${name}.reason`)}
      />
      <ErrorNotice error={error} onRetry={onNext} />
    </StepPage>
  );
}
