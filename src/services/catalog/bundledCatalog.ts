import catalogFile from '../../../assets/catalog/catalog.db';
import manifest from '../../../assets/catalog/manifest.json';
import { createCatalogAsset } from './catalogAsset';

export const BUNDLED_CATALOG = createCatalogAsset(manifest, catalogFile);
