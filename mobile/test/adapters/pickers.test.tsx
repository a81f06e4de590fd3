import { fireEvent, render, screen } from '@testing-library/react-native';
import { pickers } from '../../src/adapters/pickers';

function show(Picker, value, hourStyle = '12-hour') {
  const onChange = jest.fn();
  render(
    <Picker {...{ value, onChange, hourStyle }} label="Start" scheme="dark" accentColor="teal" />,
  );
  const view = screen.getByLabelText('Start');
  const pick = time => {
    fireEvent(view, 'change', { nativeEvent: { timestamp: Date.parse(time), utcOffset: 0 } });
    return onChange.mock.lastCall[0];
  };
  return { ...view.props, pick };
}

test('a day goes in and comes out in no zone', () => {
  const { date, timeZoneName, pick } = show(pickers.DayPicker, '2027-03-14');
  expect([new Date(date).toISOString(), timeZoneName]).toEqual(['2027-03-14T12:00:00.000Z', 'UTC']);
  expect(pick('2026-12-31T12:00Z')).toBe('2026-12-31');
});

test('midnight is shown, and a time that clocks skip can be picked', () => {
  const { date, pick } = show(pickers.TimePicker, { hour: 0, minute: 0 });
  expect(new Date(date).toISOString()).toBe('2001-01-01T00:00:00.000Z');
  expect(pick('2001-01-01T02:30Z')).toEqual({ hour: 2, minute: 30 });
});

test('the time follows the 24-hour switch', () => {
  const nine = { hour: 21, minute: 0 };
  expect(show(pickers.TimePicker, nine, '12-hour').locale).toBe('en_US');
  expect(show(pickers.TimePicker, nine, '24-hour').locale).toBe('en_GB');
});
