import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');
export const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
export const ASSET_CATALOG_DIRECTORY = path.join(
  IOS_DIRECTORY,
  'Yesterpace/Images.xcassets',
);
export const APP_ICON_PATH = path.join(
  ASSET_CATALOG_DIRECTORY,
  'AppIcon.appiconset/AppIcon.png',
);
export const APP_ICON_PIXELS = 1024;
