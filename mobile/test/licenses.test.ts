import { listLicenses } from '../scripts/licenses';
import shown from '../src/features/backup/licenses.json';

test('every dependency, font and bundled text is shown with its package’s own license', () => {
  const outdated = listLicenses([]).filter(
    ({ name, text }) => !shown.find(each => each.name === name)?.text.includes(text),
  );
  expect(outdated.map(({ name }) => name)).toEqual([]);
  expect(shown.filter(({ license, text }) => !license || text.endsWith('undefined'))).toEqual([]);
});
