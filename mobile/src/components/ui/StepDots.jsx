import Check from 'lucide-react-native/icons/check';
import { Text, View } from 'react-native';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';

function Link({ hidden, reached }) {
  const color = reached ? 'bg-ink' : 'bg-hairline';
  return <View className={`h-0.5 flex-1 ${hidden ? '' : color}`} />;
}

export function StepDots({ steps, current, className = '' }) {
  const t = useT();
  const label = t('kit.step', { number: current + 1, total: steps.length, name: steps[current] });
  return (
    <View accessible role="img" aria-label={label} className={`flex-row py-3 ${className}`}>
      {steps.map((step, index) => {
        const reached = index <= current;
        return (
          <View key={step} className="flex-1 items-center gap-1">
            <View className="flex-row items-center self-stretch">
              <Link hidden={index === 0} reached={reached} />
              <View
                className={`mx-1 h-7 w-7 items-center justify-center rounded-full ${reached ? 'bg-ink' : 'bg-fill'}`}
              >
                {index < current ? (
                  <Check size={16} color={colors.white} />
                ) : (
                  <Text
                    allowFontScaling={false}
                    className={`text-sm font-bold ${reached ? 'text-white' : 'text-muted'}`}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              <Link hidden={index === steps.length - 1} reached={index < current} />
            </View>
            <Text
              className={`px-1 text-center text-xs ${index === current ? 'font-bold text-ink' : 'text-muted'}`}
            >
              {step}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
