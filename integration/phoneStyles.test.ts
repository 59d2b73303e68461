import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { difference } from 'es-toolkit';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { expect, it } from 'vitest';

import { findClassUsage } from './support/findClassUsage';

const TAILWIND_CLI_PATH = createRequire(import.meta.url).resolve('tailwindcss/lib/cli.js');

/** A browser applies `className` to any view. On a phone NativeWind applies it only to components that it wraps. */
const WRAPPED_COMPONENTS = [
  'ActivityIndicator',
  'FlatList',
  'Pressable',
  'ScrollView',
  'Text',
  'TextInput',
  'View',
].map((name) => `react-native: ${name}`);

const { classNames, libraryComponents } = findClassUsage('mobile/src');

/** Runs the two steps of NativeWind's Metro plugin: Tailwind, then the conversion to React Native styles. */
function compileNativeRules(platform: string) {
  const css = execFileSync(process.execPath, [TAILWIND_CLI_PATH, '--input', 'global.css', '--no-autoprefixer'], {
    cwd: 'mobile',
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: 'pipe',
  });
  return cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] }).rules ?? {};
}

it.each(['ios', 'android'])('compiles every class in use for %s', (platform) => {
  const rules = compileNativeRules(platform);

  expect(classNames).toContain('flex-1');
  expect(classNames.filter((name) => !rules[name] || rules[name].warnings?.length)).toEqual([]);
});

it('uses none of the corner classes that Android swaps', () => {
  expect(classNames.filter((name) => /^rounded-(s|e|se|es)\b/.test(name))).toEqual([]);
});

it('passes classes only to components that NativeWind wraps', () => {
  expect(libraryComponents).toContain('react-native: View');
  expect(difference(libraryComponents, WRAPPED_COMPONENTS)).toEqual([]);
});
