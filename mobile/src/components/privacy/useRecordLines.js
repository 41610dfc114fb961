import { isFilled } from '@domain/resume.js';
import { useVocabulary } from '@/components/jobs';
import { useFormat } from '@/components/ui';
import { useT } from '@/locales';

// Where each group's statuses are worded.
const STATUS_TEXTS = {
  applications: 'applications.status',
  jobs: 'kit.job.states',
  company: 'privacy.values.companyStatus',
  reports: 'privacy.values.reportStatus',
};

/** `linesOf(group, record)` gives a record of My data as `[{field, label, value}]`. */
export function useRecordLines() {
  const t = useT();
  const format = useFormat();
  const { categoryName, tagName } = useVocabulary();
  const named = (texts) => (key) => t(`${texts}.${key}`);
  const each = (read) => (values) => values.map(read).join(t('kit.listSeparator'));
  const describeJob = ({ title, company, years }) =>
    [title, company, years && t('resume.years', { count: years })].filter(Boolean).join(' · ');

  const readers = {
    role: named('settings.roles'),
    gender: named('resume.genders'),
    action: named('privacy.values.action'),
    payUnit: named('privacy.values.payUnit'),
    category: categoryName,
    categories: each(categoryName),
    tags: each(tagName),
    payMin: format.money,
    payMax: format.money,
    experience: (jobs) => jobs.map(describeJob).join('\n'),
    status: (status, group) => named(STATUS_TEXTS[group])(status),
    reason: (reason, group) =>
      group === 'reports' ? named('privacy.values.reportReason')(reason) : reason,
    resumeSnapshot: (resume, group) =>
      Object.keys(resume)
        .filter((field) => isFilled(resume[field]))
        .map((field) => t('privacy.myData.pair', lineOf(group, field, resume[field])))
        .join('\n'),
  };

  function read(group, field, value) {
    if (readers[field]) return readers[field](value, group);
    if (typeof value === 'boolean') return t(value ? 'privacy.values.yes' : 'privacy.values.no');
    return /^at$|At$/.test(field) ? format.dateTime(value) : String(value);
  }

  function lineOf(group, field, value) {
    return { field, label: t(`privacy.fields.${field}`), value: read(group, field, value) };
  }

  return (group, record) =>
    Object.entries(record).map(([field, value]) => lineOf(group, field, value));
}
