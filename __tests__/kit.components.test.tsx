import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {useState} from 'react';
import {Platform} from 'react-native';
import {navigationRef} from '@/shared/navigation/routes';
import {useDiscardGuard} from '@/shared/navigation/useDiscardGuard';
import {Button} from '@/shared/ui/Button';
import {askToConfirm} from '@/shared/ui/confirm';
import {DateField} from '@/shared/ui/DateField';
import {Picker} from '@/shared/ui/Picker';
import {TextField} from '@/shared/ui/TextField';
import {showToast} from '@/shared/ui/toast';
import {renderInApp} from './support/render';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const press = testID => fireEvent.press(screen.getByTestId(testID));

describe('Picker', () => {
  function Plates({count}) {
    const [value, setValue] = useState(null);
    const options = range(count).map(n => ({
      value: n,
      label: `1-ÉBC-${100 + n}`,
    }));
    return (
      <Picker
        testID="plates"
        optionTestID="plate"
        label="Truck"
        options={options}
        value={value}
        onChange={setValue}
      />
    );
  }

  test('shows the choice and closes', () => {
    renderInApp(<Plates count={3} />);
    press('plates');
    expect(screen.queryByTestId('option-search')).toBeNull();
    fireEvent.press(screen.getAllByTestId('plate')[1]);
    expect(screen.getByLabelText('Truck, 1-ÉBC-101')).toBeOnTheScreen();
    expect(screen.queryByTestId('plate')).toBeNull();
  });

  test('finds any option of a long list, whatever the case, accents and dashes', () => {
    renderInApp(<Plates count={400} />);
    press('plates');
    expect(screen.getByText('Search to find the others.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByTestId('option-search'), ' ebc499');
    expect(screen.getByTestId('plate')).toHaveTextContent('1-ÉBC-499');
    fireEvent.changeText(screen.getByTestId('option-search'), '(*');
    expect(screen.getByText(/Nothing matches/)).toBeOnTheScreen();
  });

  test('a question shows once while its sheet is open', async () => {
    renderInApp(<Plates count={3} />);
    press('plates');
    let answer;
    act(
      () => void (answer = askToConfirm({title: 'Sure?', confirmLabel: 'Yes'})),
    );
    expect(
      screen.getAllByTestId('confirm', {includeHiddenElements: true}),
    ).toHaveLength(1);
    press('confirm');
    expect(await answer).toBe(true);
  });
});

test('a question asked twice by a double tap is confirmed once', async () => {
  renderInApp(null);
  const answers = [];
  act(() =>
    range(2).forEach(() =>
      answers.push(askToConfirm({title: 'Delete?', confirmLabel: 'Delete'})),
    ),
  );
  press('confirm');
  expect(await Promise.all(answers)).toEqual([false, true]);
  expect(screen.queryByText('Delete?')).toBeNull();
});

test('a new toast gets its full time, and a tap follows it', () => {
  renderInApp(null);
  const onPress = jest.fn();
  act(() => showToast({message: 'First'}));
  act(() => jest.advanceTimersByTime(4000));
  act(() => showToast({message: 'Second', onPress}));
  act(() => jest.advanceTimersByTime(4000));
  fireEvent.press(screen.getByText('Second'));
  expect(onPress).toHaveBeenCalledTimes(1);
  act(() => showToast({message: 'Third'}));
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a busy button takes no tap', () => {
  const onPress = jest.fn();
  renderInApp(<Button testID="save" busy label="Save" onPress={onPress} />);
  press('save');
  expect(onPress).not.toHaveBeenCalled();
});

test('the eye shows a password', () => {
  renderInApp(<TextField testID="secret" label="Password" secureTextEntry />);
  expect(screen.getByTestId('secret')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByLabelText('Show password'));
  expect(screen.getByTestId('secret')).toHaveProp('secureTextEntry', false);
});

describe('a form with unsaved input', () => {
  function Form() {
    return (
      <Button testID="save" label="Save" onPress={useDiscardGuard(true)} />
    );
  }

  test.each([
    ['dismiss', 'Subject'],
    ['confirm', 'Previous'],
  ])('asks before going back: %s ends on %s', async (answer, route) => {
    renderInApp(<Form />);
    act(() => navigationRef.goBack());
    await act(async () => press(answer));
    expect(navigationRef.getCurrentRoute().name).toBe(route);
  });

  test('leaves unasked after a save', async () => {
    renderInApp(<Form />);
    await act(async () => press('save'));
    expect(navigationRef.getCurrentRoute().name).toBe('Previous');
  });
});

describe('DateField', () => {
  const onChange = jest.fn();
  beforeEach(() => onChange.mockClear());
  const field = (
    <DateField
      testID="date"
      label="Date"
      value="2027-01-04"
      onChange={onChange}
    />
  );

  test('on iOS takes the date only on Done', () => {
    renderInApp(field);
    press('date');
    fireEvent(screen.getByTestId('system-picker'), 'change', {
      nativeEvent: {timestamp: new Date(2027, 0, 9).getTime()},
    });
    expect(onChange).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText('Done'));
    expect(onChange.mock.calls).toEqual([['2027-01-09']]);
  });

  test('on Android opens the system dialog, and reports only a real change', () => {
    renderInApp(field);
    jest.replaceProperty(Platform, 'OS', 'android');
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    press('date');
    const [[{value, onValueChange}]] = open.mock.calls;
    act(() => onValueChange({}, value));
    act(() => onValueChange({}, new Date(2027, 0, 5)));
    expect(onChange.mock.calls).toEqual([['2027-01-05']]);
  });
});
