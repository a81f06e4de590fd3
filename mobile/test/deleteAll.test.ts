import fs from 'node:fs';
import path from 'node:path';
import { forgetOldRecord } from '../src/features/backup/forgetOldRecord';
import { chooseTask, useTimerChoice } from '../src/store/timerChoice';
import { useToast } from '../src/store/toasts';

const SOURCE = path.resolve(__dirname, '../src');
const read = file => fs.readFileSync(`${SOURCE}/${file}`, 'utf8');

/** Stores that hold nothing of the record, or that empty themselves. */
const LEFT_ALONE = [
  'features/fast/coach/useDelivery.ts',
  'store/flags.ts',
  'store/freshStart.ts',
  'store/iCloudCopy.ts',
  'store/notificationStatus.ts',
  'store/questions.ts',
  'ui/TapShield.tsx',
];

test('every store is emptied by forgetOldRecord, or is listed as left alone', () => {
  const forgetting = read('features/backup/forgetOldRecord.ts');
  const others = fs
    .readdirSync(SOURCE, { recursive: true })
    .filter(file => /\.tsx?$/.test(file) && /\bcreate\b.*from 'zustand'/.test(read(file)))
    .filter(file => !forgetting.includes(`${file.replace(/^features|\.tsx?$/g, '')}'`));
  expect(others.sort()).toEqual(LEFT_ALONE);
});

test('a waiting Undo and a typed task go with the record', () => {
  useToast.setState({ tone: 'success', message: 'Deleted', action: { label: 'Undo' } });
  chooseTask('client', 'Drafting');
  forgetOldRecord();
  expect(useToast.getState()).toBeNull();
  expect(useTimerChoice.getState()).toEqual({ clientId: null, taskName: null });
});
