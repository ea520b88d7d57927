import type { Profile } from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice, type SchemaForm } from "../../../components";
import { useSession } from "../../../context/AccountContext";
import { SettingField } from "../profile/SettingField";
import { StepPage, type StepPosition } from "./StepPage";
import type { OnboardingQuestion } from "./steps";

interface QuestionStepProps extends StepPosition {
  form: SchemaForm<Profile>;
  question: OnboardingQuestion;
  busy: boolean;
  error: unknown;
  onNext: () => void;
}

/** The way out for a rider who signed in with the wrong address. */
function OtherAddress(): ReactNode {
  const { t } = useTranslation();
  const { account, signOut } = useSession();
  return (
    <Button
      variant="link"
      label={t("onboarding.otherAddress", { email: account?.user.email })}
      onPress={() => void signOut().catch(console.warn)}
    />
  );
}

export function QuestionStep({
  form,
  question,
  busy,
  error,
  onNext,
  ...position
}: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  const submit = async (): Promise<void> => {
    if (await form.trigger(question, { shouldFocus: true })) onNext();
  };
  return (
    <StepPage
      {...position}
      title={t(`onboarding.questions.${question}`)}
      hint={t(`profile.hints.${question}`)}
      footer={
        <>
          <ErrorNotice title={t("common.notSaved")} error={error} />
          <Button
            label={t("common.continue")}
            busy={busy}
            commits={false}
            onPress={submit}
          />
        </>
      }
    >
      <SettingField form={form} setting={question} onSubmit={submit} />
      {position.step === 1 && <OtherAddress />}
    </StepPage>
  );
}
