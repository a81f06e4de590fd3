import fs from 'node:fs';
import os from 'node:os';
import { rejection } from './rejection';

/** The app's sandbox, as real folders. */
export const sandbox = fs.mkdtempSync(`${os.tmpdir()}/wagelight-phone-`);

export function emptySandbox() {
  for (const folder of ['tmp', 'Library/Application Support']) {
    fs.rmSync(`${sandbox}/${folder}`, { recursive: true, force: true });
    fs.mkdirSync(`${sandbox}/${folder}`, { recursive: true });
  }
}

export const filesInSandbox = () =>
  fs
    .readdirSync(sandbox, { recursive: true })
    .filter(path => fs.statSync(`${sandbox}/${path}`).isFile());

/** After react-native-fs's RNFSManager.m. */
export const RNFSManager = {
  RNFSTemporaryDirectoryPath: `${sandbox}/tmp/`,
  RNFSLibraryDirectoryPath: `${sandbox}/Library`,
  exists: async path => fs.existsSync(path),
  stat: async path => ({ size: fs.statSync(path).size }),
  mkdir: async path => void fs.mkdirSync(path, { recursive: true }),
  readDir: async path => fs.readdirSync(path).map(name => ({ name })),
  readFile: async path => fs.readFileSync(path, 'base64'),
  writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
  unlink: async path => fs.rmSync(path, { recursive: true }),
};

/** After HtmlToPdf.mm. The "PDF" holds the HTML. */
export const HtmlToPdf = {
  async convert({ html, fileName }) {
    const filePath = `${sandbox}/tmp/${fileName}.pdf`;
    fs.writeFileSync(filePath, html);
    return { filePath, numberOfPages: '1', base64: '' };
  },
};

/** After RNShare.mm. */
export const RNShare = {
  getConstants: () => ({}),
  async open({ urls }) {
    if (!fs.existsSync(new URL(urls[0]))) throw rejection('error', 'activityError');
    return { success: true, message: 'com.apple.UIKit.activity.Mail' };
  },
};
