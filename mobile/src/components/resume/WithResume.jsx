import { QueryView, Screen } from '@/components/ui';
import { useGetResumeQuery } from '@/store/resumeApi';

/** Holds a form back until the résumé that fills it has loaded. `children` draws the whole screen. */
export function WithResume({ screen, children }) {
  const query = useGetResumeQuery();
  if (query.currentData) return children(query.currentData);
  return (
    <Screen {...screen}>
      <QueryView query={query} />
    </Screen>
  );
}
