import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

let css;

/** Makes `className` resolve to styles in the current test, as it does in a Metro build. */
export function registerNativeStyles() {
  css ??= execFileSync('node_modules/.bin/tailwindcss', ['--input', 'src/theme/global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
