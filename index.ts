import '@/config/configureZod';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from '@/services/services';

import { App } from './App';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
