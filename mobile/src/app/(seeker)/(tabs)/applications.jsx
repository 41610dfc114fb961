import { Text } from 'react-native';

export default function PendingRoute() {
  return <Text>(seeker)/(tabs)/applications</Text>;
}
