import { Redirect, useLocalSearchParams } from 'expo-router';
import { canEditJob } from '@domain/jobStatus.js';
import { NoCompany } from '@/components/company/NoCompany';
import { QueryView, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { NEW_JOB_DRAFT } from '@/store/drafts';
import { useGetOwnJobQuery, useOwnCompany } from '@/store/hiringApi';
import { JobForm } from './JobForm';
import { valuesOfJob, valuesOfNewJob } from './startingValues';

/** Edits the job `id`, starts a new one from the job `copyOf`, or starts a blank one. */
export function JobEditorScreen() {
  const t = useT();
  const { id, copyOf } = useLocalSearchParams();
  const sourceId = id || copyOf;
  const companyQuery = useOwnCompany();
  const sourceQuery = useGetOwnJobQuery(sourceId, { skip: !sourceId });
  const company = companyQuery.currentData;
  const source = sourceQuery.currentData;
  const title = t(id ? 'hiring.editor.edit' : 'hiring.jobs.post');

  if (!company || (sourceId && !source)) {
    return (
      <Screen title={title} backTo="/hr/jobs">
        <QueryView query={company ? sourceQuery : companyQuery}>{() => <NoCompany />}</QueryView>
      </Screen>
    );
  }
  if (id && !canEditJob(source.status)) return <Redirect href={`/hr/job/${id}`} />;

  const draftKey = sourceId ? `${id ? 'job' : 'copy'}-${sourceId}` : NEW_JOB_DRAFT;
  return (
    <JobForm
      key={draftKey}
      values={source ? valuesOfJob(source) : valuesOfNewJob(company)}
      job={id ? source : undefined}
      {...{ title, draftKey, company }}
    />
  );
}
