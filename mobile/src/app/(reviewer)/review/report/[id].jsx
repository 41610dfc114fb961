import { Text } from 'react-native';

export default function PendingRoute() {
  return <Text>(reviewer)/review/report/[id]</Text>;
}
