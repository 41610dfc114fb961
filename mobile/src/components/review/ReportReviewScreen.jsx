import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { JobTerms } from '@/components/jobs';
import { Card, Group, Row, Section, StatusPill, useConfirm, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { ItemLoader, ItemScreen } from './ItemScreen';
import { detourPath } from './paths';
import { PlaceCard } from './PlaceCard';
import { ReportPills } from './ReportPills';
import { useDecision } from './useDecision';

function CopiedMessages({ messages }) {
  const t = useT();
  const format = useFormat();
  if (messages.length === 0) return null;
  return (
    <Card>
      <Section title={t('review.reports.chat')}>
        {messages.map(({ seq, fromReporter, text, sentAt }) => (
          <View
            key={seq}
            className={`gap-1 ${fromReporter ? 'items-end pl-8' : 'items-start pr-8'}`}
          >
            <Text className="text-xs text-muted">
              {t(fromReporter ? 'review.reports.seeker' : 'review.reports.employer')} ·{' '}
              {format.dateTime(sentAt)}
            </Text>
            <View
              className={`max-w-full rounded-2xl px-3.5 py-2 ${fromReporter ? 'bg-ink' : 'bg-fill'}`}
            >
              <Text selectable className={`text-base ${fromReporter ? 'text-white' : 'text-ink'}`}>
                {text || t('review.reports.erased')}
              </Text>
            </View>
          </View>
        ))}
      </Section>
    </Card>
  );
}

function ReportReview({ item: report }) {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const decision = useDecision('reports', report);
  const job = report.jobSnapshot;

  async function takeDown() {
    const confirmed = await confirm({
      title: t('review.reports.takeDownTitle'),
      text: t('review.reports.takeDownText'),
      confirmLabel: t('review.reports.takeDown'),
    });
    if (confirmed) decision.decide('takedown');
  }
  const buttons = [
    {
      name: 'dismiss',
      label: t('review.reports.dismiss'),
      variant: 'outline',
      onPress: () => decision.decide('dismiss'),
    },
    { name: 'takedown', label: t('review.reports.takeDown'), variant: 'danger', onPress: takeDown },
  ];

  return (
    <ItemScreen
      kind="reports"
      item={report}
      decision={decision}
      buttons={buttons}
      lead={
        <>
          <Card className="gap-2">
            <View className="flex-row flex-wrap gap-1.5">
              <ReportPills report={report} />
            </View>
            <Text selectable className={`text-base ${report.note ? 'text-ink' : 'text-muted'}`}>
              {report.note || t('review.reports.noNote')}
            </Text>
            <Text className="text-sm text-muted">{format.dateTime(report.createdAt)}</Text>
          </Card>
          <CopiedMessages messages={report.messages} />
        </>
      }
      main={<JobTerms job={job} badge={<StatusPill label={t('review.reports.asReported')} />} />}
      rest={
        <>
          <Group>
            <Row
              icon={Briefcase}
              label={t('review.reports.jobNow')}
              value={t(`kit.job.states.${report.jobStatus}`)}
              onPress={() => router.push(detourPath('jobs', report.jobId))}
            />
            <Row
              icon={Building}
              label={report.company.name}
              onPress={() => router.push(detourPath('companies', report.company.id))}
            />
          </Group>
          <PlaceCard place={job}>{job.address}</PlaceCard>
        </>
      }
    />
  );
}

export const ReportReviewScreen = () => <ItemLoader kind="reports" content={ReportReview} />;
