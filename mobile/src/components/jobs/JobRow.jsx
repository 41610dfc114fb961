import { Pressable, Text, View } from 'react-native';
import { StatusPill, useFormat, VerifiedMark } from '@/components/ui';
import { useT } from '@/locales';
import { BenefitTags } from './BenefitTags';
import { CompanyAvatar } from './CompanyAvatar';
import { JobStatePill } from './JobStatePill';
import { PayText } from './PayText';

export function JobRow({ job, onPress, action, showCity }) {
  const t = useT();
  const format = useFormat();
  const place = [
    (showCity || !job.district) && job.city,
    job.district,
    job.station && format.placeName(job.station),
    job.distanceKm != null && format.distance(job.distanceKm),
  ]
    .filter(Boolean)
    .join(' · ');
  const unavailable = Boolean(job.state) && job.state !== 'open';

  return (
    <View testID="job-row" className="rounded-2xl bg-white pb-3">
      <Pressable
        role={onPress ? 'button' : undefined}
        tabIndex={onPress ? 0 : -1}
        onPress={onPress}
        className="flex-row gap-2.5 rounded-2xl px-3.5 pt-3.5 active:opacity-60"
      >
        <CompanyAvatar company={job.company} size={40} />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-start gap-x-2">
            <Text
              numberOfLines={2}
              className={`min-w-28 flex-1 text-lg font-bold leading-6 ${unavailable ? 'text-muted' : 'text-ink'}`}
            >
              {job.title}
            </Text>
            <PayText job={job} />
          </View>
          <View className="flex-row items-center gap-1.5">
            <Text numberOfLines={1} className="shrink text-sm text-body">
              {job.company.name}
            </Text>
            {job.company.verified && <VerifiedMark />}
          </View>
          {Boolean(place) && <Text className="text-sm text-muted">{place}</Text>}
        </View>
      </Pressable>
      {/* Beside the row's button, not in it: a screen reader cannot reach a button in a button. */}
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 pr-3.5">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onPress}
          className={`flex-1 justify-center gap-1.5 self-stretch pl-16 pt-1.5 active:opacity-60 ${job.tags?.length > 2 ? 'min-w-60' : ''}`}
        >
          <BenefitTags tags={job.tags} />
          {unavailable && <JobStatePill state={job.state} />}
          {job.applied && !action && <StatusPill tone="info" label={t('kit.job.applied')} />}
        </Pressable>
        {action && <View className="-mb-1 self-end">{action}</View>}
      </View>
    </View>
  );
}
