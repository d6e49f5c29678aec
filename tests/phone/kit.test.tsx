import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CalendarButton } from '@/components/forms/CalendarButton';
import { Screen } from '@/components/navigation/Screen';
import { SheetProvider } from '@/components/shell/SheetProvider';
import { Input } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ToastHost } from '@/components/ui/ToastHost';
import { chooseLanguage } from '@/lib/language';
import { showToast } from '@/store/toast';

const KEYBOARD_HEIGHT = 300;
const SELECTED_DATE = new Date('2027-03-14T18:00:00Z');
const SELECTED_DAY_IN_VIETNAM = '2027-03-15';

function renderAsRoute(element) {
  renderRouter({
    index: () => (
      <GestureHandlerRootView>
        <SheetProvider>{element}</SheetProvider>
      </GestureHandlerRootView>
    ),
  });
}

async function renderScreenWithSheet(onClose = jest.fn()) {
  renderAsRoute(
    <Screen title="Screen title">
      <Sheet title="Sheet title" onClose={onClose}>
        <Text>Sheet content</Text>
      </Sheet>
    </Screen>,
  );
  await screen.findByText('Sheet content');
}

const emitNativeEvent = (name, payload) => act(() => DeviceEventEmitter.emit(name, payload));

beforeAll(() => chooseLanguage('en'));

test('screen readers skip the screen behind an open sheet', async () => {
  await renderScreenWithSheet();

  expect(screen.getByText('Screen title', { includeHiddenElements: true })).not.toBeVisible();
});

test('the screen behind an open sheet does not shrink for the keyboard', async () => {
  await renderScreenWithSheet();

  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.enabled).toBe(false);
});

test('a toast appears above the keyboard', () => {
  renderAsRoute(<ToastHost />);

  emitNativeEvent('keyboardDidShow', { endCoordinates: { height: KEYBOARD_HEIGHT } });
  act(() => showToast('Saved'));

  const toast = screen.UNSAFE_getByProps({ role: 'status' });
  expect(StyleSheet.flatten(toast.props.style).bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

if (Platform.OS === 'android') {
  test('the back button closes an open sheet', async () => {
    const onClose = jest.fn();
    await renderScreenWithSheet(onClose);

    emitNativeEvent('hardwareBackPress');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('the iOS-only numbers-and-punctuation keyboard maps to one with a digit row', () => {
    renderAsRoute(<Input aria-label="Price" keyboardType="numbers-and-punctuation" />);

    expect(screen.getByLabelText('Price')).toHaveProp('keyboardType', 'visible-password');
  });

  test('the calendar dialog reports the selected day in Vietnam', () => {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, SELECTED_DATE));
    const onPick = jest.fn();
    renderAsRoute(<CalendarButton day="2027-01-08" onPick={onPick} />);

    fireEvent.press(screen.getByLabelText('Calendar'));

    expect(onPick).toHaveBeenCalledWith(SELECTED_DAY_IN_VIETNAM);
  });
}

if (Platform.OS === 'ios') {
  test('the calendar reports the selected day only after Done', async () => {
    const onPick = jest.fn();
    renderAsRoute(<CalendarButton day="2027-01-08" onPick={onPick} />);
    fireEvent.press(screen.getByLabelText('Calendar'));
    const doneButton = await screen.findByText('Done');

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, SELECTED_DATE);
    expect(onPick).not.toHaveBeenCalled();

    fireEvent.press(doneButton);
    expect(onPick).toHaveBeenCalledWith(SELECTED_DAY_IN_VIETNAM);
  });
}
