/// <reference types="nativewind/types" />

declare module '*.css';

/** Metro resolves an asset import to a module id on phones and to a URL on the web. */
declare module '*.db' {
  const asset: number | string;
  export default asset;
}

declare module '*.ttf' {
  const font: import('expo-font').FontSource;
  export default font;
}

/** Written by the catalogue builder, so it may not exist when the source is type-checked. */
declare module '*/catalog/manifest.json' {
  const manifest: import('@/catalog/catalog').CatalogInfo;
  export default manifest;
}

declare module '*.png' {
  const image: import('react-native').ImageSourcePropType;
  export default image;
}
