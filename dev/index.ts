import '@/config/configureZod';

import { registerRootComponent } from 'expo';

import { createCatalogAsset } from '@/services/catalog/catalogAsset';
import { deviceHealthStore } from '@/services/health/deviceHealthStore';
import { createDeviceServices, type Services } from '@/services/services';

import { createApp } from '../App';
import { devBilling } from './billing';
import { DevTools } from './DevTools';
import { devHealthStore } from './healthStore';

const catalog = globalThis.lipidaryCatalog;

const services: Services = {
  ...createDeviceServices(),
  billing: devBilling,
  healthStore: deviceHealthStore ?? devHealthStore,
  // A browser shows the phone app, guests and free accounts included.
  isWebAccess: false,
  ...(catalog && { catalogAsset: createCatalogAsset(catalog.info, catalog.url) }),
};

registerRootComponent(createApp(services, DevTools));
