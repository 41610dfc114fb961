import { Text } from 'react-native';

export default function PendingRoute() {
  return <Text>(auth)/code</Text>;
}
