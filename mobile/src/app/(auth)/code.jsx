import { Redirect } from 'expo-router';
import { useSelector } from 'react-redux';
import { CodeScreen } from '@/components/auth/CodeScreen';
import { selectSentCode } from '@/store/session';

export default function CodeRoute() {
  const sentCode = useSelector(selectSentCode);
  return sentCode ? <CodeScreen sentCode={sentCode} /> : <Redirect href="/sign-in" />;
}
