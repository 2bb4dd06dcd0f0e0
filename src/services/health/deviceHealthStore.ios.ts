import { NativeModules } from 'react-native';

import { createAppleHealthStore } from './appleHealth';

// react-native-health exports an `Object.assign` copy of its native module. That copy has no
// methods under the New Architecture, which defines them lazily, so the module is used directly.
export const deviceHealthStore = createAppleHealthStore(() => NativeModules.AppleHealthKit);
