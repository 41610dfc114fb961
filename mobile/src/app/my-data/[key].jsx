import { Text } from 'react-native';

export default function PendingRoute() {
  return <Text>my-data/[key]</Text>;
}
