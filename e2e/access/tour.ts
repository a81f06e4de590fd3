import { fill, option } from '../steps';
import { RARE_QUESTIONS } from './rareQuestions';
import { dialog, press, presses, screen, tab, type Stop } from './stops';

/** Every screen and how to reach it. Each leg starts from a fresh launch. */
export const TOUR: Record<string, Stop[]> = {
  clock: [
    tab('Today', screen('AddTime', 'Add time')),
    tab(
      'Timer',
      screen('TimerClient', /choose a client$/),
      screen('NewTask', 'New task'),
      screen('Note', 'Add note'),
      screen('StopAt', 'I stopped earlier'),
      screen(
        'Sitting',
        'Edit this sitting',
        screen('SittingTimes', 'Change start'),
        screen('SittingTask', 'Research', screen('SplitTask', 'Split in two')),
        screen('SittingBreak', 'Break'),
        screen('SittingNote', 'Found the renewal'),
        screen('SittingClient', /change client$/),
        screen('SittingRate', /change rate$/),
      ),
    ),
    tab(
      'Timesheet',
      screen('TimesheetClient', /choose a client$/),
      screen('TimesheetPeriod', /choose another week$/),
    ),
  ],
  month: [
    tab(
      'Month',
      screen('Threshold', 'Threshold', dialog('Remove threshold')),
      screen('Outgoings', 'Monthly costs', screen('EditOutgoing', 'Rent', dialog('Remove'))),
      screen('Year', 'The year'),
      screen(
        'TrialMonths',
        'Trial months',
        screen('FirstTrialMonth', 'First month', dialog('Stop counting')),
        screen('TrialMonth', 'January 2027', screen('TrialRuling', 'Overrule')),
      ),
      screen('PresetAmount', async page => {
        await press(page, /choose another month$/);
        await press(page, 'Next year');
        await option(page, 'January 2028').click();
        await press(page, 'Enter the 2028 amount');
      }),
    ),
  ],
  paychecks: [
    tab(
      'Month',
      screen('Paychecks', 'Paychecks', screen('Paycheck', / gross, /, dialog('Delete'))),
      screen('WageReport', 'Wage report'),
      screen(
        'Reports',
        'I reported',
        screen('LogReport', 'Log a report'),
        screen('Report', 'December 2026', screen('EditReport', 'Edit details'), dialog('Delete')),
      ),
    ),
  ],
  measures: [
    tab(
      'Measures',
      screen(
        'Rule',
        /reminder settings for/,
        screen('ReminderSchedule', 'When'),
        screen('ReminderKeyword', 'Keyword'),
        dialog('Undo'),
      ),
    ),
  ],
  fasting: [
    tab(
      'Fast',
      screen('FastCaution', 'Health caution'),
      screen('EditFast', 'Edit fast', dialog('Delete fast')),
      screen('NewEntry', 'Add entry'),
      screen('Journal', 'All entries', screen('EditEntry', 'Hungry', dialog('Delete entry'))),
      screen('PastFasts', 'Past fasts'),
      screen(
        'Coach',
        'Coach',
        dialog('Clear chat'),
        screen('CoachSharing', 'What is shared', dialog('Withdraw')),
      ),
      screen('FastGoal', presses('End fast', 'Dismiss', 'Goal')),
    ),
  ],
  'rare questions': RARE_QUESTIONS,
  settings: [
    screen(
      'Settings',
      'Settings',
      screen(
        'WorkerName',
        'Your name',
        dialog('Discard', page =>
          fill(page, { 'Full name': 'A' }).then(() => press(page, 'Close')),
        ),
      ),
      screen(
        'Clients',
        'Clients',
        screen('NewClient', 'Add a client'),
        screen(
          'Client',
          'Elm Care',
          screen('EditClient', 'Edit name'),
          screen('RateHistory', 'Rate history', screen('Rate', / an hour/)),
          screen('PayRules', 'Pay rules'),
          screen('EditTask', 'Scheduling'),
          dialog('Delete'),
        ),
      ),
      screen(
        'Restore',
        'Restore',
        dialog('Restore', async page => {
          await page.getByRole('radio').first().click();
          await press(page, 'Restore this copy');
        }),
      ),
      screen('CoachKey', 'Provider and key'),
      screen('CoachModel', 'Model'),
      dialog('Remove key'),
      screen('About', 'About', screen('Licenses', 'Licenses', screen('License', 'axios'))),
      dialog('Delete all data'),
      dialog('iCloud copies', presses('Delete all data', 'Delete')),
    ),
  ],
};
