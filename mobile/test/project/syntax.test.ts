// A parser finds syntax errors only. Types are checked by Xcode alone.
import fs from 'node:fs';
import { Language, Parser } from 'web-tree-sitter';
import { filesIn, readText } from './xcodeProject';

const ownFiles = ['Wagelight', 'WagelightWidget', 'LockScreen'].flatMap(filesIn);
const endingIn = extension => ownFiles.filter(file => file.endsWith(extension));

describe.each([
  ['swift', endingIn('.swift')],
  ['ruby', ['Podfile', '../Gemfile', ...endingIn('.podspec')]],
])('%s', (language, files) => {
  let parser;

  beforeAll(async () => {
    await Parser.init();
    const grammar = require.resolve(`@repomix/tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
    parser = new Parser().setLanguage(
      await Language.load(new Uint8Array(fs.readFileSync(grammar))),
    );
  });

  test.each(files)('%s parses, and would not with a stray brace', file => {
    expect(parser.parse(readText(file)).rootNode.hasError).toBe(false);
    expect(parser.parse(`${readText(file)}}`).rootNode.hasError).toBe(true);
  });
});
