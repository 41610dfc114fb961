import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { LIMITS } from '@domain/limits.js';
import { GENDERS, missingResumeFields, RESUME_LIMITS } from '@domain/resume.js';
import {
  ChipsField,
  NumberField,
  SwitchField,
  TextField,
  useDiscardGuard,
} from '@/components/form';
import { Button, goBack, Notice, Screen, Section, toast } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { ExperienceField } from './ExperienceField';
import { RefreshCard } from './RefreshCard';
import { useResumeForm } from './useResumeForm';
import { WishFields } from './WishFields';
import { WithResume } from './WithResume';

const LATER_SECTION = 'border-t border-hairline pt-5';

function PersonFields({ form }) {
  const t = useT();
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('resume.fields.name')}
        max={RESUME_LIMITS.name}
        autoComplete="name"
      />
      <ChipsField
        form={form}
        name="gender"
        label={t('resume.fields.gender')}
        options={GENDERS.map((value) => ({ value, label: t(`resume.genders.${value}`) }))}
        optional
      />
      <NumberField
        form={form}
        name="birthYear"
        label={t('resume.fields.birthYear')}
        placeholder={t('resume.fields.birthYearExample')}
        optional
      />
    </>
  );
}

/** Pinned above the form, which scrolls straight to the first missing field. */
function MissingNotice({ form }) {
  const t = useT();
  const missing = missingResumeFields(useWatch({ control: form.control }));
  const state = missing.length > 0 ? 'incomplete' : 'complete';
  const fields = missing.map((field) => t(`applications.sharing.fields.${field}`));
  return (
    <Notice
      tone={missing.length > 0 ? 'warning' : 'success'}
      className="m-2"
      title={t(`resume.${state}.title`)}
      text={t(`resume.${state}.text`, { fields: fields.join(t('kit.listSeparator')) })}
    />
  );
}

function ResumeEditor({ resume, screen }) {
  const t = useT();
  const online = useIsOnline();
  const toSend = Boolean(useLocalSearchParams().toSend);
  const { form, saveThen } = useResumeForm(resume, { mustBeComplete: toSend });
  const { isDirty, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const missing = missingResumeFields(resume);

  const preview = () => router.push('/resume-preview');
  const save = saveThen(() => {
    toast.success(t(toSend ? 'resume.savedToSend' : 'resume.saved'));
    if (!toSend) return;
    allowLeaving();
    goBack(screen.backTo);
  });
  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        className="min-w-28 shrink"
        label={t(isDirty ? 'resume.preview.afterSaving' : 'resume.preview.label')}
        disabled={isDirty && !online}
        onPress={isDirty ? saveThen(preview) : preview}
      />
      <Button
        className="min-w-24 flex-1"
        label={t('common.save')}
        busy={isSubmitting}
        disabled={!online}
        onPress={save}
      />
    </View>
  );

  return (
    <Screen
      {...screen}
      className="gap-5 p-4"
      footer={footer}
      toolbar={missing.length > 0 && <MissingNotice form={form} />}
    >
      {!toSend && <RefreshCard />}
      <Section title={t('resume.person')}>
        <View className="gap-5">
          <PersonFields form={form} />
        </View>
      </Section>
      <Section title={t('resume.wishes')} className={LATER_SECTION}>
        <View className="gap-5">
          <WishFields form={form} savedStation={resume.station} />
        </View>
      </Section>
      <Section title={t('resume.experience.title')} className={LATER_SECTION}>
        <ExperienceField form={form} />
        <TextField
          form={form}
          name="summary"
          label={t('resume.fields.summary')}
          placeholder={t('resume.fields.summaryExample')}
          max={LIMITS.summary}
          className="pt-3"
          multiline
          optional
        />
      </Section>
      <Section title={t('resume.visibility')} className={LATER_SECTION}>
        <SwitchField
          form={form}
          name="visibleToEmployers"
          label={t('resume.fields.visible')}
          hint={t('resume.fields.visibleHint')}
        />
      </Section>
    </Screen>
  );
}

export function ResumeScreen() {
  const t = useT();
  const screen = { title: t('resume.title'), ground: 'white', backTo: '/me' };
  return (
    <WithResume screen={screen}>
      {(resume) => <ResumeEditor resume={resume} screen={screen} />}
    </WithResume>
  );
}
