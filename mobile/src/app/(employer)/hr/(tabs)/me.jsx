import { Text } from 'react-native';

export default function PendingRoute() {
  return <Text>(employer)/hr/(tabs)/me</Text>;
}
