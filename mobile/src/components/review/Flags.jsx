import { Text, View } from 'react-native';
import { Notice, StatusPill } from '@/components/ui';
import { useT } from '@/locales';

const TONE_OF = { fee: 'danger', credit_code_duplicate: 'danger', fee_denied: 'info' };
const toneOf = (kind) => TONE_OF[kind] ?? 'warning';
const distinct = (values) => [...new Set(values)];
const kindsOf = (flags) => distinct(flags.map(({ kind }) => kind));

export function FlagPills({ flags }) {
  const t = useT();
  return kindsOf(flags).map((kind) => (
    <StatusPill key={kind} tone={toneOf(kind)} label={t(`review.flags.${kind}.label`)} />
  ));
}

/** One notice for each kind of flag: what was found, and what to check. */
export function FlagNotices({ flags }) {
  const t = useT();
  if (flags.length === 0) return null;
  return (
    <View className="gap-2">
      {kindsOf(flags).map((kind) => {
        const found = distinct(flags.filter((flag) => flag.kind === kind).map(({ text }) => text));
        return (
          <Notice
            key={kind}
            tone={toneOf(kind)}
            title={t('review.flagFound', {
              label: t(`review.flags.${kind}.label`),
              found: found.join(t('kit.listSeparator')),
            })}
            text={t(`review.flags.${kind}.text`)}
          />
        );
      })}
    </View>
  );
}

/** The text of one field, for use inside a Text, with its flagged words marked. */
export function markFlagged(flags, field, text) {
  const marks = flags.filter((flag) => flag.field === field).sort((a, b) => a.start - b.start);
  const parts = [];
  let done = 0;
  for (const { start, end } of marks) {
    // Two flags can share words.
    if (end <= done) continue;
    const from = Math.max(start, done);
    parts.push(
      text.slice(done, from),
      <Text key={from} testID="flagged-words" className="bg-amber-200 font-bold text-ink underline">
        {text.slice(from, end)}
      </Text>,
    );
    done = end;
  }
  return [...parts, text.slice(done)];
}
