import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useT } from '@/locales';

function CrashNotice({ onRetry }) {
  const t = useT();
  const leave = () => {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  };

  return (
    <Screen title={t('common.appName')} back={router.canDismiss()}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        text={t('common.crash.body')}
        action={{ label: t('common.crash.again'), onPress: onRetry }}
      >
        <Button variant="text" label={t('common.crash.home')} onPress={leave} />
      </EmptyState>
    </Screen>
  );
}

/** Keeps a crash to its own screen: the tabs and the screens below it go on working. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ crashed: false })} />;
  }
}
