import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row, toast, useErrorText } from '@/components/ui';
import { useT } from '@/locales';
import { request } from '@/services/http';
import { shareJsonFile } from '@/services/shareFile';
import { useIsOnline } from '@/store/connectivity';
import { colors } from '@/styles/colors';

const EXPORT_TIMEOUT_MS = 120_000;

export function ExportRow() {
  const t = useT();
  const errorText = useErrorText();
  const online = useIsOnline();
  const [busy, setBusy] = useState(false);

  async function exportData() {
    setBusy(true);
    try {
      // Not through the store, which would keep all of it in memory.
      const data = await request({ url: '/me/export', timeout: EXPORT_TIMEOUT_MS });
      await shareJsonFile('city-jobs-my-data.json', JSON.stringify(data, null, 2));
    } catch (error) {
      toast.error(error.reason ? errorText(error) : t('privacy.export.failed'));
    }
    setBusy(false);
  }

  return (
    <Row
      icon={FileDown}
      label={t('privacy.export.label')}
      hint={t('privacy.export.hint')}
      right={busy && <ActivityIndicator aria-label={t('kit.loading')} color={colors.ink} />}
      chevron={!busy}
      disabled={busy || !online}
      onPress={exportData}
    />
  );
}
