import '@/config/configureZod';

import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/services/services';

import { createApp } from './App';

registerRootComponent(createApp(createDeviceServices()));
