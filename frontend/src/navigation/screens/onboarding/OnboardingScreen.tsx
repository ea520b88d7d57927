import { typedProfileSchema, type Profile } from "@ride-tracker/core/contract";
import { useEffect, useState, type ReactNode } from "react";
import { Loaded, Screen, useSchemaForm } from "../../../components";
import { useAccount } from "../../../context/AccountContext";
import { useDraft, type Draft } from "../../../hooks/useDraft";
import { useSetPhoneSetting } from "../../../hooks/usePhoneSetting";
import { useProfile } from "../../../hooks/useProfile";
import { useCreateProfile } from "../../../hooks/useProfileEdits";
import { applyPreferences, currentPreferences } from "../../../i18n";
import { PermissionStep } from "./PermissionStep";
import { QuestionStep } from "./QuestionStep";
import { PERMISSIONS, QUESTIONS } from "./steps";

const PAGES = QUESTIONS.length + PERMISSIONS.length;

interface Answers {
  page: number;
  values: Partial<Profile>;
}

export function OnboardingScreen(): ReactNode {
  const { user } = useAccount();
  const profile = useProfile();
  const answers = useDraft<Answers>("onboarding");
  if (profile.data === undefined || !answers.loaded)
    return (
      <Screen back={false}>
        <Loaded query={profile}>{() => null}</Loaded>
      </Screen>
    );
  return (
    <Steps
      answers={answers}
      hasProfile={user.hasProfile || profile.data !== null}
    />
  );
}

function Steps({
  answers,
  hasProfile,
}: {
  answers: Draft<Answers>;
  hasProfile: boolean;
}): ReactNode {
  const { draft, setDraft, clearDraft } = answers;
  const [reached, setPage] = useState(draft?.page ?? 0);
  const [schema] = useState(() => typedProfileSchema(Date.now()));
  const form = useSchemaForm(schema, {
    displayName: "",
    maxHrOverride: null,
    goalOverrideKm: null,
    isPublic: false,
    ...currentPreferences(),
    ...draft?.values,
  });
  const create = useCreateProfile();
  const finish = useSetPhoneSetting("onboarded");
  // A profile from another phone, even one that arrives midway, answers every question.
  const first = hasProfile && create.isIdle ? QUESTIONS.length : 0;
  const page = Math.max(reached, first);
  const question = QUESTIONS.at(page);

  useEffect(() => {
    if (!question) return;
    const keep = (): void => {
      const values = form.getValues();
      applyPreferences(values);
      setDraft({ page, values });
    };
    keep();
    const { unsubscribe } = form.watch(keep);
    return unsubscribe;
  }, [form, page, question, setDraft]);

  const position = {
    step: page - first + 1,
    steps: PAGES - first,
    onBack: page > first ? () => setPage(page - 1) : undefined,
  };
  const next = (): void =>
    page + 1 < PAGES ? setPage(page + 1) : finish.mutate(true);
  const saveProfile = form.handleSubmit(
    (profile) =>
      create.mutate(profile, {
        onSuccess: () => {
          clearDraft();
          next();
        },
      }),
    (errors) => setPage(QUESTIONS.findIndex((name) => name in errors)),
  );

  if (!question)
    return (
      <PermissionStep
        key={page}
        {...position}
        permission={PERMISSIONS[page - QUESTIONS.length]}
        error={finish.error}
        onNext={next}
      />
    );
  return (
    <QuestionStep
      key={page}
      {...position}
      form={form}
      question={question}
      busy={create.isPending}
      error={create.error}
      onNext={page + 1 < QUESTIONS.length ? next : () => saveProfile()}
    />
  );
}
