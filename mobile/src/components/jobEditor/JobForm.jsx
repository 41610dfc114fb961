import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { changesReviewedText, jobStatusAfter } from '@domain/jobStatus.js';
import { jobInput } from '@domain/schemas/jobs.js';
import { CompanyNotice } from '@/components/company/CompanyNotice';
import { RestoredNotice, useDraftForm } from '@/components/form';
import { JobStanding } from '@/components/ownJobs/JobStanding';
import { Button, goBack, Screen, toast } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useMoveOwnJobMutation, useSaveOwnJobMutation } from '@/store/hiringApi';
import { JobFields } from './JobFields';

const awaitsSubmission = (job) => Boolean(jobStatusAfter(job.status, 'submit'));

/** Edits `job`, or without one posts a new job. Either starts from `values`. */
export function JobForm({ title, draftKey, values, job, company }) {
  const t = useT();
  const online = useIsOnline();
  const [saveJob] = useSaveOwnJobMutation();
  const [moveJob] = useMoveOwnJobMutation();
  const { form, draft } = useDraftForm(draftKey, jobInput, values);
  const [savingDraft, setSavingDraft] = useState(false);
  // A retry after a lost answer then reaches the same job.
  const [clientId, setClientId] = useState(() => nanoid());
  const { isSubmitting } = form.formState;
  const unsubmitted = !job || awaitsSubmission(job);
  const published = job?.status === 'live' || job?.status === 'paused';
  const returnsToReview = published && changesReviewedText(draft.changed);

  const save = (asDraft) =>
    form.submit(async (input) => {
      setSavingDraft(asDraft);
      // A restored form may already have been posted, under an earlier clientId.
      const target = job ? { id: job.id } : { clientId, unlessPosted: draft.restored };
      let saved = await saveJob({ ...input, ...target, draft: asDraft }).unwrap();
      // Saving alone submits only a job whose reviewed text has changed.
      if (!asDraft && awaitsSubmission(saved)) {
        saved = await moveJob({ id: saved.id, move: 'submit' }).unwrap();
      }
      draft.forget();
      setClientId(nanoid());
      toast.success(t(saved.status === 'pending' ? 'hiring.done.submit' : 'hiring.done.save'));
      if (job) goBack('/hr/jobs');
      else router.dismissTo('/hr/jobs');
    });

  const footer = (
    <>
      {published && (
        <Text
          role="status"
          className={`text-sm ${returnsToReview ? 'font-semibold text-warning' : 'text-muted'}`}
        >
          {t(returnsToReview ? 'hiring.editor.backToReview' : 'hiring.editor.atOnce')}
        </Text>
      )}
      <View className="flex-row gap-3">
        {(!job || job.status === 'draft') && (
          <Button
            variant="outline"
            label={t('hiring.editor.saveDraft')}
            busy={isSubmitting && savingDraft}
            disabled={!online}
            onPress={save(true)}
          />
        )}
        <Button
          className="flex-1"
          label={t(unsubmitted || returnsToReview ? 'hiring.submit' : 'common.save')}
          busy={isSubmitting && !savingDraft}
          disabled={!online}
          onPress={save(false)}
        />
      </View>
    </>
  );

  return (
    <Screen ground="white" className="gap-5 p-4" title={title} backTo="/hr/jobs" footer={footer}>
      <CompanyNotice company={company} />
      {job?.status === 'rejected' && <JobStanding job={job} />}
      <RestoredNotice draft={draft} />
      <JobFields form={form} company={company} />
    </Screen>
  );
}
