import * as HealthConnect from 'react-native-health-connect';

import { createHealthConnectStore } from './healthConnect';

export const deviceHealthStore = createHealthConnectStore(HealthConnect);
