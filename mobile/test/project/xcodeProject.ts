import { parse } from '@bacons/xcode/json';
import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';

export const MOBILE = path.resolve(__dirname, '../..');

export const inIos = file => path.resolve(MOBILE, 'ios', file);
export const readText = file => fs.readFileSync(inIos(file), 'utf8');
export const filesIn = folder =>
  fs.readdirSync(inIos(folder), { recursive: true }).map(file => `${folder}/${file}`);

export const pbxproj = readText('Wagelight.xcodeproj/project.pbxproj');
export const { objects, rootObject } = parse(pbxproj);

const project = objects[rootObject];
const lookUp = ids => ids.map(id => objects[id]);
const targetNamed = wanted => lookUp(project.targets).find(({ name }) => name === wanted);

export const app = targetNamed('Wagelight');
export const widget = targetNamed('WagelightWidget');

export const phasesOf = target => lookUp(target.buildPhases);

/** The paths in a target's Sources, Resources, Frameworks or CopyFiles phase. */
export function membersOf(target, kind) {
  const phase = phasesOf(target).find(({ isa }) => isa === `PBX${kind}BuildPhase`);
  return lookUp(phase.files).map(({ fileRef }) => objects[fileRef].path);
}

function configurationOf(owner, wanted) {
  const { buildConfigurations } = objects[owner.buildConfigurationList];
  return lookUp(buildConfigurations).find(({ name }) => name === wanted);
}

const expand = (text, settings) =>
  text.replace(/\$\((\w+)\)/g, (all, name) => settings[name] ?? all);

/** Layered as Xcode does: the shared xcconfig, the project, then the target. */
export function settingsOf(target, configuration = 'Release') {
  const shared = configurationOf(project, configuration);
  const lines = readText(objects[shared.baseConfigurationReference].path).matchAll(
    /^(\w+) = (.*)/gm,
  );
  const settings = {
    ...Object.fromEntries([...lines].map(line => line.slice(1))),
    ...shared.buildSettings,
    ...configurationOf(target, configuration).buildSettings,
  };
  return JSON.parse(expand(JSON.stringify(settings), settings));
}

/** Fills in the app's build settings, in values only. */
export function readPlist(file) {
  return plist.parse(
    readText(file).replace(/<string>.*/g, value => expand(value, settingsOf(app))),
  );
}
