import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import FileImage from 'lucide-react-native/icons/file-image';
import Images from 'lucide-react-native/icons/images';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { FieldFrame } from '@/components/form';
import { useAuthorisedImage } from '@/components/shell/useAuthorisedImage';
import { Button, Notice } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { colors } from '@/styles/colors';

const FILL = { width: '100%', height: '100%' };

/** The uploaded photo at `path`, or in its place a local `file` that is on its way. */
export function LicencePhoto({ path, file, invalid }) {
  const t = useT();
  const uploaded = useAuthorisedImage(path);
  const source = file ? { uri: file.uri } : uploaded;
  return (
    <View
      className={`h-52 items-center justify-center gap-2 overflow-hidden rounded-2xl border bg-ground ${invalid ? 'border-danger' : 'border-hairline'}`}
    >
      {source ? (
        <Image
          source={source}
          accessibilityLabel={t('hiring.licence.label')}
          cachePolicy="none"
          contentFit="contain"
          style={FILL}
        />
      ) : (
        <>
          <FileImage size={40} strokeWidth={1.5} color={colors.muted} />
          {!path && <Text className="text-sm text-muted">{t('hiring.licence.none')}</Text>}
        </>
      )}
    </View>
  );
}

function UploadMeter({ progress, onCancel }) {
  const t = useT();
  const percent = Math.round(progress * 100);
  const label = t('hiring.licence.uploading', { percent });
  return (
    <View className="flex-row items-center gap-2">
      <View role="progressbar" aria-label={label} aria-valuenow={percent} className="flex-1 gap-1">
        <Text className="text-sm text-body">{label}</Text>
        <View className="h-1.5 overflow-hidden rounded-full bg-fill">
          <View className="h-full bg-ink" style={{ width: `${percent}%` }} />
        </View>
      </View>
      <Button small variant="text" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

export function LicenceField({ form, upload }) {
  const t = useT();
  const online = useIsOnline();
  const { field, fieldState } = useController({ control: form.control, name: 'licenceImageUrl' });
  const { error } = fieldState;
  const errorMessage = error?.type === 'server' ? error.message : t('hiring.licence.required');
  const sourceButton = (source, icon) => (
    <Button
      variant="outline"
      className="flex-1"
      icon={icon}
      label={t(`hiring.licence.${source}`)}
      onPress={() => upload.choose(source)}
    />
  );
  return (
    <FieldFrame
      ref={field.ref}
      label={t('hiring.licence.label')}
      hint={t('hiring.licence.hint')}
      error={error && !upload.file && errorMessage}
    >
      <View className="gap-3">
        <LicencePhoto path={field.value} file={upload.file} invalid={fieldState.invalid} />
        {Boolean(upload.failure) && (
          <Notice
            tone="danger"
            text={upload.failure}
            action={
              upload.retry && { label: t('common.retry'), disabled: !online, onPress: upload.retry }
            }
          />
        )}
        {upload.busy ? (
          <UploadMeter progress={upload.progress} onCancel={upload.cancel} />
        ) : (
          <View className="flex-row gap-3">
            {sourceButton('camera', Camera)}
            {sourceButton('gallery', Images)}
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
