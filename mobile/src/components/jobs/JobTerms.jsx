import Briefcase from 'lucide-react-native/icons/briefcase';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { Text, View } from 'react-native';
import { Card, Section } from '@/components/ui';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';
import { BenefitTags } from './BenefitTags';
import { PayText } from './PayText';
import { useVocabulary } from './useVocabulary';

function Fact({ icon: Icon, text }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon size={15} color={colors.muted} />
      <Text className="shrink text-sm text-body">{text}</Text>
    </View>
  );
}

/** The job as everyone reads it. `renderText(field, text)` may return nested, marked-up Text. */
export function JobTerms({ job, badge, note, renderText = (_field, text) => text }) {
  const t = useT();
  const { categoryName } = useVocabulary();
  const passages = ['description', 'requirements'].filter((field) => job[field]);
  return (
    <View className="gap-4">
      <Card className="gap-3">
        {badge}
        <View className="gap-1">
          <Text selectable role="heading" aria-level={2} className="text-2xl font-bold text-ink">
            {renderText('title', job.title)}
          </Text>
          <PayText large job={job} />
        </View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Fact icon={MapPin} text={[job.city, job.district].filter(Boolean).join(' · ')} />
          <Fact icon={Briefcase} text={categoryName(job.category)} />
          <Fact icon={Users} text={t('kit.job.hiring', { number: job.headcount })} />
        </View>
        <BenefitTags large tags={job.tags} />
        {Boolean(note) && <Text className="text-sm text-muted">{note}</Text>}
      </Card>
      {passages.length > 0 && (
        <Card className="gap-5">
          {passages.map((field) => (
            <Section key={field} title={t(`kit.job.${field}`)}>
              <Text selectable className="text-base leading-7 text-body">
                {renderText(field, job[field])}
              </Text>
            </Section>
          ))}
        </Card>
      )}
    </View>
  );
}
