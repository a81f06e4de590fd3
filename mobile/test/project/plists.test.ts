import { FONTS } from '@wagelight/theme/type';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { name as appName } from '../../app.json';
import {
  app,
  filesIn,
  inIos,
  membersOf,
  readPlist,
  readText,
  settingsOf,
  widget,
} from './xcodeProject';

const settings = settingsOf(app);
const info = readPlist(settings.INFOPLIST_FILE);

test('the entitlements and Info.plist name the same iCloud container', () => {
  const container = `iCloud.${settings.PRODUCT_BUNDLE_IDENTIFIER}`;
  expect(Object.keys(info.NSUbiquitousContainers)).toEqual([container]);
  expect(readPlist(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': [container],
    'com.apple.developer.ubiquity-container-identifiers': [container],
  });
});

test('the one scene starts the component that index.js registers', () => {
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    },
  });
  expect(readText('Wagelight/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

test('the Live Activity is declared, and its link opens this app', () => {
  const [scheme] = info.CFBundleURLTypes[0].CFBundleURLSchemes;
  expect(info.NSSupportsLiveActivities).toBe(true);
  expect(readText('WagelightWidget/ClockWidget.swift')).toContain(`"${scheme}://timer"`);
  expect(readPlist(settingsOf(widget).INFOPLIST_FILE).NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test('the database is out of reach of file sharing', () => {
  expect(info.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
  expect(info.UIFileSharingEnabled).toBeUndefined();
});

test('the only usage string is the one that App Store upload demands', () => {
  expect(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
    ['NSPhotoLibraryUsageDescription', expect.stringContaining('Wagelight')],
  ]);
});

test('the privacy manifest declares no tracking and no collection', () => {
  expect(readPlist('Wagelight/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the app carries the faces that the theme names, and Info.plist lists them', () => {
  const fonts = membersOf(app, 'Resources').filter(file => file.endsWith('.ttf'));
  expect(fonts.map(file => path.basename(file)).sort()).toEqual([...info.UIAppFonts].sort());

  // A font holds its PostScript name as big-endian UTF-16.
  const carried = Buffer.concat(fonts.map(file => fs.readFileSync(inIos(file))));
  const faces = Object.values(FONTS).flatMap(Object.values);
  expect(faces.filter(face => !carried.includes(Buffer.from(face, 'utf16le').swap16()))).toEqual(
    [],
  );
});

test('every image in the catalog is there, and the icon is as the App Store wants it', async () => {
  const images = filesIn('Wagelight/Images.xcassets')
    .filter(file => file.endsWith('Contents.json'))
    .flatMap(file =>
      (JSON.parse(readText(file)).images ?? [])
        .filter(({ filename }) => filename)
        .map(({ filename }) => inIos(`${path.dirname(file)}/${filename}`)),
    );
  expect(images.filter(image => !fs.existsSync(image))).toEqual([]);

  const icon = await sharp(images.find(image => image.includes('AppIcon'))).metadata();
  expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
