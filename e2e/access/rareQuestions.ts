import { field, fill, openTab, option } from '../steps';
import { dialog, press, presses, screen, tab } from './stops';

/** Dialogs that appear only after some steps. */
export const RARE_QUESTIONS = [
  tab(
    'Month',
    screen(
      'Paycheck',
      'Log a paycheck',
      dialog('Count this pay twice', async page => {
        await option(page, /^Northside/).click();
        const [{ gross }] = await page.evaluate(() =>
          window.phone.inspectDatabase('SELECT gross FROM paychecks WHERE payDate = ?', [
            '2027-01-05',
          ]),
        );
        await fill(page, { 'Gross pay': `${gross}`, 'Net pay': '1', 'Pay date': '2027-01-05' });
        await press(page, 'Save');
      }),
    ),
  ),
  dialog('Stop the other clock', async page => {
    await openTab(page, 'Timer');
    await press(page, /choose a client$/);
    await option(page, /^Elm Care/).click();
    await press(page, 'Start');
  }),
  dialog('Undo late', async page => {
    await presses('Show that clock', 'Stop', 'Dismiss')(page);
    await page.evaluate(() => window.phone.moveClock({ time: window.phone.now() + 1_800_000 }));
    await press(page, 'Undo');
  }),
  dialog('Caution', async page => {
    await openTab(page, 'Fast');
    await presses('End fast', 'Dismiss', 'Goal')(page);
    await field(page, 'Goal in hours').fill('48');
    await presses('Set goal', 'Start fast')(page);
  }),
  screen(
    'Coach',
    async page => {
      await page.evaluate(() => window.phone.change({ airplaneMode: true }));
      await press(page, 'Coach');
      await field(page, 'Your question').fill('And coffee?');
      await press(page, 'Send');
    },
    dialog('Remove'),
  ),
  screen(
    'Rule',
    async page => {
      await openTab(page, 'Measures');
      await presses('I did this: Count', 'Dismiss')(page);
      await press(page, /reminder settings for Trial work period$/);
    },
    dialog('Start over'),
  ),
  screen(
    'EditTask',
    async page => {
      await presses('Settings', 'Clients', 'Elm Care', 'New task')(page);
      await field(page, 'Task name').fill('Unused');
      await field(page, 'Task name').press('Enter');
      await press(page, 'Unused');
    },
    dialog('Delete task'),
  ),
];
