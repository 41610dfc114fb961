import { Text } from 'react-native';
import { LIMITS } from '@domain/limits.js';
import { reportInput } from '@domain/schemas/review.js';
import { REPORT_REASONS } from '@domain/vocabulary.js';
import { ChipsField, TextField, useSchemaForm } from '@/components/form';
import { Button, Sheet, toast } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useReportJobMutation } from '@/store/jobsApi';

function OpenReportSheet({ onClose, jobId, conversationId, initialReason }) {
  const t = useT();
  const online = useIsOnline();
  const [reportJob] = useReportJobMutation();
  const form = useSchemaForm(reportInput, {
    defaultValues: { jobId, conversationId, reason: initialReason, note: '' },
  });
  const { dirtyFields, isSubmitting } = form.formState;

  const send = form.submit(async (report) => {
    await reportJob(report).unwrap();
    toast.success(t('jobs.report.sent'));
    onClose();
  });

  return (
    <Sheet
      open
      title={t('jobs.report.title')}
      dirty={Boolean(dirtyFields.note)}
      onClose={onClose}
      footer={
        <Button
          label={t('jobs.report.send')}
          busy={isSubmitting}
          disabled={!online}
          onPress={send}
        />
      }
    >
      <ChipsField
        form={form}
        name="reason"
        label={t('jobs.report.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`jobs.report.reasons.${value}`),
        }))}
      />
      <TextField
        multiline
        optional
        form={form}
        name="note"
        label={t('jobs.report.note')}
        max={LIMITS.note}
      />
      <Text className="text-sm text-muted">
        {t(conversationId ? 'jobs.report.withMessages' : 'jobs.report.private')}
      </Text>
    </Sheet>
  );
}

/** With `conversationId`, the reviewer also gets that chat's latest messages. */
export function ReportSheet({ open, ...props }) {
  return open ? <OpenReportSheet {...props} /> : null;
}
