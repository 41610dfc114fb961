import { LiveConnection } from '@/components/chat/LiveConnection';
import { useGetMeQuery } from '@/store/accountApi';

/** What runs behind the screens for as long as `user` is signed in. */
export function AccountServices({ user }) {
  useGetMeQuery();
  if (user.deleted || !user.role) return null;
  return <LiveConnection />;
}
