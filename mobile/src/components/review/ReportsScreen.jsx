import CircleCheck from 'lucide-react-native/icons/circle-check';
import { PagedList, Screen, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useWaitingList } from '@/store/reviewApi';
import { ItemRow } from './ItemRow';
import { itemPath } from './paths';
import { ReportPills } from './ReportPills';

export function ReportsScreen() {
  const t = useT();
  const format = useFormat();
  const query = useWaitingList({ kind: 'reports' });
  return (
    <Screen tab scroll={false} title={t('common.tabs.reports')}>
      <PagedList
        query={query}
        summary={t('review.oldestFirst')}
        renderItem={(report) => (
          <ItemRow
            path={itemPath('reports', report.id)}
            company={report.company.name}
            title={report.jobSnapshot.title}
            detail={[report.company.name, report.note].filter(Boolean).join('\n')}
            note={t('review.waiting', { time: format.elapsed(report.createdAt) })}
          >
            <ReportPills report={report} />
          </ItemRow>
        )}
        empty={{
          icon: CircleCheck,
          title: t('review.reports.none'),
          text: t('review.reports.noneText'),
          action: {
            label: t('review.checkAgain'),
            variant: 'outline',
            busy: query.isFetching,
            onPress: () => query.refetch(),
          },
        }}
      />
    </Screen>
  );
}
