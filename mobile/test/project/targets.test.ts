import fs from 'node:fs';
import {
  app,
  filesIn,
  inIos,
  membersOf,
  objects,
  pbxproj,
  phasesOf,
  readText,
  settingsOf,
  widget,
} from './xcodeProject';

const idsIn = text => text.match(/\b[0-9A-F]{24}\b/g);
const swiftIn = folder => filesIn(folder).filter(file => file.endsWith('.swift'));

test('every reference in the project and its scheme leads to an object', () => {
  const scheme = readText('Wagelight.xcodeproj/xcshareddata/xcschemes/Wagelight.xcscheme');
  expect(idsIn(pbxproj + scheme).filter(id => !objects[id])).toEqual([]);
});

test('every object is referred to', () => {
  const ids = idsIn(pbxproj);
  expect(ids.filter(id => ids.indexOf(id) === ids.lastIndexOf(id))).toEqual([]);
});

test('every file is there, but for those that CocoaPods writes', () => {
  const paths = Object.values(objects)
    .filter(({ isa, sourceTree }) => isa === 'PBXFileReference' && sourceTree === '<group>')
    .map(({ path }) => path)
    .filter(path => !path.startsWith('Target Support Files/'));
  expect(paths).toContain('Wagelight/Info.plist');
  expect(paths.filter(path => !fs.existsSync(inIos(path)))).toEqual([]);
});

test('each Swift file is in its own target, and the widget shares the one attributes file', () => {
  expect(membersOf(app, 'Sources').sort()).toEqual(swiftIn('Wagelight').sort());
  expect(membersOf(widget, 'Sources').sort()).toEqual(
    ['LockScreen/ClockAttributes.swift', ...swiftIn('WagelightWidget')].sort(),
  );
});

test('the app carries its images, launch screen and privacy manifest', () => {
  const resources = ['Images.xcassets', 'BootSplash.storyboard', 'PrivacyInfo.xcprivacy'];
  expect(membersOf(app, 'Resources')).toEqual(
    expect.arrayContaining(resources.map(name => `Wagelight/${name}`)),
  );
});

test('the app builds the widget, and embeds it before the script phases', () => {
  expect(widget.productType).toBe('com.apple.product-type.app-extension');
  expect(app.dependencies.map(id => objects[objects[id].target])).toEqual([widget]);
  expect(membersOf(app, 'CopyFiles')).toEqual(['WagelightWidget.appex']);

  const phases = phasesOf(app);
  const embedding = phases.findIndex(({ dstSubfolderSpec }) => dstSubfolderSpec === 13);
  expect(phases[embedding + 1].name).toBe('Bundle React Native code and images');
});

test.each(['Debug', 'Release'])('in %s, the two targets and the pods agree', configuration => {
  const [ofApp, ofWidget] = [app, widget].map(target => settingsOf(target, configuration));
  expect(ofWidget).toMatchObject({
    PRODUCT_BUNDLE_IDENTIFIER: `${ofApp.PRODUCT_BUNDLE_IDENTIFIER}.widget`,
    MARKETING_VERSION: ofApp.MARKETING_VERSION,
    CURRENT_PROJECT_VERSION: ofApp.CURRENT_PROJECT_VERSION,
    IPHONEOS_DEPLOYMENT_TARGET: ofApp.IPHONEOS_DEPLOYMENT_TARGET,
    TARGETED_DEVICE_FAMILY: 1,
    SKIP_INSTALL: 'YES',
  });
  expect(ofApp).toMatchObject({
    TARGETED_DEVICE_FAMILY: 1,
    MARKETING_VERSION: require('../../package.json').version,
  });
  for (const file of ['Podfile', 'LockScreen/WagelightLockScreen.podspec']) {
    expect(readText(file)).toContain(`:ios, '${ofApp.IPHONEOS_DEPLOYMENT_TARGET}'`);
  }
});
