import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import 'react-native-css-interop/dist/runtime/components';

// Does what Metro does for a phone, so that class names resolve to real styles under Jest.
const COMPILE = `
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  require('postcss')([require('tailwindcss')('tailwind.config.ts')])
    .process(require('fs').readFileSync('global.css'), { from: 'global.css' })
    .then(({ css }) => console.log(JSON.stringify(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }))));
`;

injectData(
  JSON.parse(execFileSync(process.execPath, ['-e', COMPILE], { env: { NATIVEWIND_OS: Platform.OS } })),
);
