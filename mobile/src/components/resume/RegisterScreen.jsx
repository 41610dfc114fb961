import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { hasSubscription } from '@domain/resume.js';
import { subscriptionInput } from '@domain/schemas/resume.js';
import { useDiscardGuard, useSchemaForm } from '@/components/form';
import { Banner, Button, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useSaveSubscriptionMutation } from '@/store/resumeApi';
import { useUser } from '@/store/session';
import { WishFields, wishValues } from './WishFields';
import { WithResume } from './WithResume';

function RegisterForm({ resume, screen }) {
  const t = useT();
  const online = useIsOnline();
  const [saveSubscription] = useSaveSubscriptionMutation();
  const form = useSchemaForm(subscriptionInput, { defaultValues: wishValues(resume) });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const editing = hasSubscription(resume);

  const save = form.submit(async (wishes) => {
    await saveSubscription({ ...wishes, tags: resume.tags }).unwrap();
    allowLeaving();
    router.dismissTo('/home');
  });

  return (
    <Screen
      {...screen}
      className="gap-5 p-4"
      footer={
        <Button
          label={t(editing ? 'common.save' : 'resume.register.save')}
          busy={form.formState.isSubmitting}
          disabled={!online}
          onPress={save}
        />
      }
    >
      {!editing && <Banner icon={Sparkles} text={t('resume.register.text')} />}
      <WishFields form={form} savedStation={resume.station} />
    </Screen>
  );
}

export function RegisterScreen() {
  const t = useT();
  const title = t(useUser().onboarded ? 'resume.wishes' : 'resume.register.title');
  const screen = { title, ground: 'white', backTo: '/home' };
  return (
    <WithResume screen={screen}>
      {(resume) => <RegisterForm resume={resume} screen={screen} />}
    </WithResume>
  );
}
