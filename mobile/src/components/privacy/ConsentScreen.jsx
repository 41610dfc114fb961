import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDown from 'lucide-react-native/icons/file-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { Text, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BrandMark, Button, QueryView, Screen } from '@/components/ui';
import { LANGUAGE_NAMES, useLanguage, useT } from '@/locales';
import { listsAccepted } from '@/store/consent';
import { preferencesChanged } from '@/store/preferences';
import { useGetListsVersionQuery } from '@/store/privacyApi';
import { Changes } from './Changes';
import { Lists } from './Lists';
import { Points } from './Points';
import { VersionCard } from './VersionCard';

// Only what the server enforces, so that they hold under any operator's lists.
const PROMISES = { phone: PhoneOff, resume: EyeOff, location: MapPin, control: FileDown };

function Introduction({ isUpdate }) {
  const t = useT();
  return (
    <View className="-mx-4 -mt-4 flex-row items-center gap-3 rounded-b-[32px] bg-ink px-4 pb-6 pt-1">
      <View className="flex-1 gap-1.5">
        <Text role="heading" aria-level={2} className="text-3xl font-medium text-white">
          {t(isUpdate ? 'privacy.consent.updateTitle' : 'privacy.consent.title')}
        </Text>
        <Text className="text-sm text-on-ink">
          {t(isUpdate ? 'privacy.consent.updateText' : 'privacy.consent.text')}
        </Text>
      </View>
      <BrandMark size={64} />
    </View>
  );
}

export function ConsentScreen({ listsQuery, lastAccepted, onDecline }) {
  const t = useT();
  const dispatch = useDispatch();
  const otherLanguage = useLanguage() === 'zh' ? 'en' : 'zh';
  const earlierQuery = useGetListsVersionQuery(lastAccepted, { skip: !lastAccepted });
  const earlier = earlierQuery.currentData;
  const lists = listsQuery.currentData;
  const promises = Object.entries(PROMISES).map(([name, icon]) => ({
    icon,
    text: t(`privacy.consent.promises.${name}`),
  }));

  return (
    <Screen
      title={t('common.appName')}
      back={false}
      actions={
        <Button
          small
          variant="text-white"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => dispatch(preferencesChanged({ language: otherLanguage }))}
        />
      }
      footer={
        <View className="flex-row gap-2">
          <Button variant="outline" label={t('privacy.consent.decline')} onPress={onDecline} />
          <Button
            className="flex-1"
            label={t('privacy.consent.agree')}
            disabled={!lists || earlierQuery.isLoading}
            onPress={() => dispatch(listsAccepted(lists.version))}
          />
        </View>
      }
    >
      <Introduction isUpdate={Boolean(lastAccepted)} />
      <QueryView query={listsQuery}>
        {() => (
          <>
            {earlier && <Changes earlier={earlier} lists={lists} />}
            {!lastAccepted && <Points points={promises} />}
            <Lists lists={lists} earlier={earlier} lead={<VersionCard lists={lists} />} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
