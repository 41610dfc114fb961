import { router } from 'expo-router';
import { Row } from '@/components/ui';

export const LinkRow = ({ href, ...rowProps }) => (
  <Row {...rowProps} onPress={() => router.push(href)} />
);
