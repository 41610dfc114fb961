import { resolve } from 'node:path';
import { getMockContext } from 'expo-router/testing-library';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { signInAs } from './signIn';

const appDir = resolve(require.resolve('../../src/app/index'), '..');

export const routeFiles = () => getMockContext(appDir).keys();

export const currentPath = () => routerStore.getRouteInfo().pathname;

/**
 * Starts the whole app at `path`, signed in as `account`, or as the device was left if that is null.
 * `overrides` replaces route files. Unlike expo-router's own renderRouter, it keeps real timers.
 */
export async function renderApp(account, path = '/', overrides = {}) {
  if (account) await signInAs(account);
  const context = Object.assign(getMockContext({ appDir, overrides }), { keys: routeFiles });
  return render(<ExpoRoot context={context} location={path} />);
}
