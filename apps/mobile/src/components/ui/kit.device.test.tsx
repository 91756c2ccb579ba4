import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button, confirm, PickerField, Screen, Switch, UiHost } from '.';
import { Barbell } from '../barbell';
import { Confetti } from '../confetti';
import { TierBadge } from '../tier-badge';

// The library's own stand-in draws a sheet's content without its gestures.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

function show(children) {
  render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <UiHost>
        <Screen>{children}</Screen>
      </UiHost>
    </SafeAreaProvider>,
  );
}

test('controls and drawings tell a screen reader what they are', () => {
  const onChange = jest.fn();
  const onPress = jest.fn();
  show(
    <>
      <Switch label="Public page" value={false} onChange={onChange} />
      <Button label="Save" busy onPress={onPress} />
      <TierBadge tier={7} named />
      <Barbell load={{ unit: 'lb', bar: 45, collars: 0, perSide: [45, 45] }} />
      <Confetti />
    </>,
  );

  fireEvent.press(screen.getByRole('switch', { name: 'Public page', checked: false }));
  expect(onChange).toHaveBeenCalledWith(true);
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
  expect(screen.getByLabelText('tier seven')).toBeOnTheScreen();
  expect(screen.getByLabelText('45 lb bar, each side 2 of 45 lb')).toBeOnTheScreen();
});

test('a dialog answers its caller', async () => {
  show(null);
  let answer;
  act(() => {
    answer = confirm({ title: 'Delete this workout?', confirmLabel: 'Delete' });
  });
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(await answer).toBe(true);
  expect(screen.queryByText('Delete this workout?')).toBeNull();
});

test('a country is found and chosen in a bottom sheet', async () => {
  function Form() {
    const [country, setCountry] = useState(null);
    const options = [
      { value: 'NZ', label: 'New Zealand' },
      { value: 'NO', label: 'Norway' },
    ];
    return <PickerField label="Country" options={options} value={country} onChange={setCountry} />;
  }
  show(<Form />);

  fireEvent.press(screen.getByRole('button', { name: 'Country: Choose' }));
  fireEvent.changeText(await screen.findByLabelText('Search'), 'nor');
  expect(screen.queryByText('New Zealand')).toBeNull();
  fireEvent.press(screen.getByText('Norway'));
  expect(screen.getByLabelText('Country: Norway')).toBeOnTheScreen();
});
