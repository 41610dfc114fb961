import { Text } from 'react-native';

export default function PendingRoute() {
  return <Text>(seeker)/job/[id]</Text>;
}
