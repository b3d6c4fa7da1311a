import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { common } from '@expense-approval/core/wording/texts/common';
import { requests } from '@expense-approval/core/wording/texts/requests';
import { appModule, currentPath, launchAs, newCompany } from './support/app';
import { press, type } from './support/steps';

const native = () => appModule('react-native');
const onlyOn = (system: string) => (native().Platform.OS === system ? test : test.skip);

/** As React Native does, offers the touch to the views above the control before the control gets it. */
function tap(control, { x, time }) {
  const touch = { nativeEvent: { pageX: x, pageY: 30, timestamp: time } };
  const above: any[] = [];
  for (let view = control.parent; view; view = view.parent)
    if (typeof view.type === 'string') above.unshift(view.props);
  if (!above.some((props) => props.onStartShouldSetResponderCapture?.(touch))) fireEvent.press(control);
}

test('a double tap on Back goes back one screen, and a later tap goes back another', async () => {
  await launchAs(await newCompany(), 'employee');
  await press('Travel');
  await press('New trip request');
  await screen.findByLabelText('Purpose');
  const back = () => screen.getByRole('button', { name: 'Back' });

  tap(back(), { x: 24, time: 1000 });
  await waitFor(() => expect(currentPath()).toBe('/trips'));
  tap(back(), { x: 28, time: 1180 });
  expect(currentPath()).toBe('/trips');
  tap(back(), { x: 24, time: 1700 });
  await waitFor(() => expect(currentPath()).toBe('/'));
});

test('the Chinese calendar names the month in view, and not one that is drawn beside it', async () => {
  const company = await newCompany();
  await (await company.as('employee')).ok('PATCH', '/me', { language: 'zh' });
  await launchAs(company, 'employee', '/trips/form');
  await type(requests.zh.fields.startDate, '2027-01-15');
  fireEvent.press(screen.getAllByRole('button', { name: common.zh.openCalendar })[0]!);
  // The calendar draws nothing until it knows its size.
  const [calendar] = screen.UNSAFE_getAllByProps({ id: 'calendar' });
  const [sized] = calendar!.findAll((view) => view.props.onLayout);
  act(() => sized!.props.onLayout({ nativeEvent: { layout: { width: 360, height: 440 } } }));
  const heading = () => screen.getByText(/^\d+年\d+月$/, { includeHiddenElements: true });

  expect(heading()).toHaveTextContent('2027年1月');
  fireEvent.press(screen.getByTestId('react-native-paper-dates-prev-month'));
  expect(heading()).toHaveTextContent('2026年12月');
});

onlyOn('android')(
  'the action bar stands on the keyboard, and goes all the way down again after it',
  async () => {
    await launchAs(await newCompany(), 'employee', '/trips/form');
    await screen.findByLabelText('Purpose');
    const { DeviceEventEmitter, KeyboardAvoidingView, StyleSheet, View } = native();
    const frame = () => screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)!.findByType(View);
    const lift = () => StyleSheet.flatten(frame().props.style).paddingBottom;
    const keyboard = (event: string, screenY: number, height: number) =>
      act(async () => void DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height } }));
    await act(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } }));

    await keyboard('keyboardDidShow', 500, 300);
    expect(lift()).toBe(300);
    // Android has reported a hidden keyboard as lying at the window's height less its system bars.
    await keyboard('keyboardDidHide', 728, 0);
    expect(lift()).toBe(0);
  },
);

onlyOn('ios')('with VoiceOver on, each option of a short list is an item of its own', async () => {
  jest.spyOn(native().AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  await launchAs(await newCompany(), 'employee', '/trips/form');
  await screen.findByLabelText('Purpose');
  await act(async () => {});
  await press('Transport class', 'combobox');

  const option = await screen.findByRole('option', { name: 'Air, economy' });
  for (let view = option.parent; view; view = view.parent) {
    const isOption = view.props.role === 'option';
    if (typeof view.type === 'string' && !isOption) expect(view.props.accessible).not.toBe(true);
  }
  fireEvent.press(option);
  expect(screen.getByRole('combobox', { name: 'Transport class' })).toHaveTextContent(/Air, economy/);
});
