import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { NativeModules } from 'react-native';
import { describeOnPlatform } from '../../test/native/describeOnPlatform';
import { i18n } from '../i18n';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';

const selectedValue = new Date('2027-05-03T11:15:00Z');
const onConfirm = jest.fn();
const onCancel = jest.fn();

function TimePicker() {
  return (
    <I18nextProvider i18n={i18n}>
      <PhoneDateTimePicker
        title="Time taken"
        mode="time"
        value={new Date()}
        timeZone="America/New_York"
        onConfirm={value => onConfirm(value)}
        onCancel={onCancel}
      />
    </I18nextProvider>
  );
}

describeOnPlatform('ios', () => {
  const getWheels = () => screen.UNSAFE_getByType('RNDateTimePicker');

  beforeEach(() => renderAsync(<TimePicker />));

  test('the wheels show the given time zone', () => {
    expect(getWheels().props.timeZoneName).toBe('America/New_York');
  });

  test('the selected value is confirmed by Done alone', () => {
    fireEvent(getWheels(), 'change', { nativeEvent: { timestamp: selectedValue.getTime() } });
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm.mock.calls).toEqual([[selectedValue]]);
  });

  test('Close cancels', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', () => {
  const { open, dismiss } = NativeModules.RNCTimePicker;

  beforeEach(() => void open.mockReturnValue(new Promise(() => {})));

  test('the dialog shows the given time zone', async () => {
    await renderAsync(<TimePicker />);
    expect(open.mock.calls[0][0].timeZoneName).toBe('America/New_York');
  });

  test('a re-render does not reopen the dialog', async () => {
    await renderAsync(<TimePicker />);
    await screen.rerenderAsync(<TimePicker />);
    expect(open).toHaveBeenCalledTimes(1);
  });

  test('OK confirms the selected value', async () => {
    open.mockResolvedValue({ action: 'timeSetAction', timestamp: selectedValue.getTime() });
    await renderAsync(<TimePicker />);
    expect(onConfirm.mock.calls).toEqual([[selectedValue]]);
  });

  test('a dismissal cancels', async () => {
    open.mockResolvedValue({ action: 'dismissedAction' });
    await renderAsync(<TimePicker />);
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('a dialog that fails to open cancels', async () => {
    open.mockRejectedValue(new Error('E_NO_ACTIVITY'));
    await renderAsync(<TimePicker />);
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', async () => {
    await renderAsync(<TimePicker />);
    await screen.unmountAsync();
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});
