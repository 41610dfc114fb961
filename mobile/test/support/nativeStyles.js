import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';
import { screen } from '@testing-library/react-native';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

const mobileDir = dirname(require.resolve('../../package.json'));

let rules;

/** Compiles the classes as Metro does. Left to itself, NativeWind does nothing under Jest. */
export function loadNativeStyles() {
  const tailwind = [require.resolve('tailwindcss/lib/cli'), '-i', 'src/styles/global.css'];
  const css = execFileSync(process.execPath, tailwind, {
    cwd: mobileDir,
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  rules = styles.rules;
  injectData(styles);
  require('react-native-css-interop/dist/runtime/components');
}

// The icons name themselves with classes. In a compiled rule, `n` and `d` hold the declarations.
const isMeantForBrowsers = (name) => /^(web:|lucide)/.test(name);
const hasEffect = (name) => rules[name]?.n.some(({ d }) => d.length > 0);

/** Classes on the screen that a phone would ignore: unknown there, or given to a foreign view. */
export function ignoredClasses() {
  const ignored = screen.UNSAFE_root.findAll(({ props }) => props.className).flatMap(
    ({ type, props }) => {
      const names = props.className
        .split(/\s+/)
        .filter((name) => name && !isMeantForBrowsers(name));
      return typeof type === 'string' ? names : names.filter((name) => !hasEffect(name));
    },
  );
  return [...new Set(ignored)];
}
