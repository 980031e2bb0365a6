import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { DateField, TimeField } from './WallClockFields';

/** Opens the picker, picks, and gives the value that it opened on. */
function pick(field: ReactElement, picked: string) {
  render(field);
  fireEvent.press(screen.getByRole('button'));
  const picker = screen.UNSAFE_getByType('DateTimePicker' as any);
  const { value, timeZoneName } = picker.props;
  fireEvent(picker, 'valueChange', {}, new Date(picked));
  if (Platform.OS === 'ios')
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return `${value.toISOString()} ${timeZoneName}`;
}

test('a time passes through the picker untouched by any zone', () => {
  const onChange = jest.fn();
  const opened = pick(
    <TimeField label="Due" value="03:30" onChange={onChange} />,
    '2020-01-01T18:00Z',
  );
  expect(opened).toContain('T03:30:00.000Z UTC');
  expect(onChange.mock.calls).toEqual([['18:00']]);
});

test('so does a date', () => {
  const onChange = jest.fn();
  const opened = pick(
    <DateField label="From" value="2027-03-28" onChange={onChange} />,
    '2027-10-31T12:00Z',
  );
  expect(opened).toMatch(/^2027-03-28T.* UTC$/);
  expect(onChange.mock.calls).toEqual([['2027-10-31']]);
});
