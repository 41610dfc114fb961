import { Text } from 'react-native';

export default function PendingRoute() {
  return <Text>restore</Text>;
}
