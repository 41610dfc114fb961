import { Text, View } from 'react-native';
import { Avatar, Card, DetailRow, Section } from '@/components/ui';
import { useT } from '@/locales';
import { ExperienceEntry } from './ExperienceEntry';
import { useResumeText } from './useResumeText';

/** The one rendering of a résumé, so that the seeker's preview is what the employer sees. */
export function SharedResume({ resume, note }) {
  const t = useT();
  const text = useResumeText(resume);
  return (
    <View testID="shared-resume" className="gap-3">
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Avatar dark name={resume.name} size={56} />
          <View className="flex-1 gap-0.5">
            <Text className="text-2xl font-bold text-ink">{resume.name ?? t('resume.noName')}</Text>
            {Boolean(text.person) && <Text className="text-sm text-body">{text.person}</Text>}
            {Boolean(note) && <Text className="text-sm text-muted">{note}</Text>}
          </View>
        </View>
        <View className="border-t border-hairline pt-2">
          <DetailRow label={t('resume.shown.work')} value={text.categories || t('kit.none')} />
          <DetailRow label={t('resume.shown.pay')} value={text.pay} />
          <DetailRow
            label={t('resume.shown.housing')}
            value={t(resume.needsHousing ? 'resume.shown.needed' : 'resume.shown.notNeeded')}
          />
        </View>
      </Card>
      {resume.experience.length > 0 && (
        <Card>
          <Section title={t('resume.experience.title')}>
            {resume.experience.map((entry, index) => (
              <ExperienceEntry
                key={index}
                entry={entry}
                className={index > 0 ? 'border-t border-hairline pt-2' : ''}
              />
            ))}
          </Section>
        </Card>
      )}
      {Boolean(resume.summary) && (
        <Card>
          <Section title={t('resume.fields.summary')}>
            <Text selectable className="text-base leading-6 text-body">
              {resume.summary}
            </Text>
          </Section>
        </Card>
      )}
    </View>
  );
}
