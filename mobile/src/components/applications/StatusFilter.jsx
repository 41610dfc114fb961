import { APPLICATION_STATUSES } from '@domain/applicationStatus.js';
import { useT } from '@/locales';
import { useStatusName } from './ApplicationStatusPill';
import { FilterBar } from './FilterBar';

export function StatusFilter({ value, onChange }) {
  const t = useT();
  const statusName = useStatusName();
  return (
    <FilterBar
      label={t('applications.filter')}
      allLabel={t('applications.all')}
      options={APPLICATION_STATUSES.map((status) => ({ value: status, label: statusName(status) }))}
      value={value}
      onChange={onChange}
    />
  );
}

/** The empty state of a list that the filter has emptied. */
export const noneWithStatus = (t, showAll) => ({
  title: t('applications.noneWithStatus'),
  action: { label: t('applications.showAll'), variant: 'outline', onPress: showAll },
});
