import { createContext, use, useCallback, useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { useT } from '@/locales';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import { useCloseKey } from './useCloseKey';

const ConfirmContext = createContext(null);

function ConfirmCard({ title, text, confirmLabel, cancelLabel, danger = true, onAnswer }) {
  const t = useT();
  const cancel = () => onAnswer(false);
  useCloseKey(cancel);
  return (
    <DialogLayer label={title} onClose={cancel}>
      <View className="flex-1 items-center justify-center bg-black/50 p-6">
        <View
          role="alertdialog"
          aria-label={title}
          className="max-h-full w-full max-w-sm gap-5 rounded-3xl bg-white p-5 pt-6"
        >
          <ScrollView className="grow-0" contentContainerClassName="gap-2">
            <Text role="heading" aria-level={2} className="text-center text-xl font-bold text-ink">
              {title}
            </Text>
            {Boolean(text) && <Text className="text-center text-base text-body">{text}</Text>}
          </ScrollView>
          <View className="flex-row flex-wrap-reverse gap-2">
            <Button
              className="min-w-28 max-w-full grow"
              variant="outline"
              label={cancelLabel ?? t('kit.cancel')}
              onPress={cancel}
            />
            <Button
              className="min-w-28 max-w-full grow"
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </View>
        </View>
      </View>
    </DialogLayer>
  );
}

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback(
    (options) => new Promise((resolve) => setQuestion({ options, resolve })),
    [],
  );
  function answer(agreed) {
    setQuestion(null);
    question.resolve(agreed);
  }
  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && <ConfirmCard {...question.options} onAnswer={answer} />}
    </ConfirmContext>
  );
}

export const useConfirm = () => use(ConfirmContext);

export function useConfirmDiscard() {
  const t = useT();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('kit.discard.title'),
      text: t('kit.discard.text'),
      confirmLabel: t('kit.discard.confirm'),
      cancelLabel: t('kit.discard.cancel'),
    });
}
