import { fireEvent, render, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { SwitchRow } from '../../src/components/SwitchRow';

function renderRow() {
  const onChange = jest.fn();
  render(<SwitchRow title="New stories" value={false} onChange={onChange} />);
  return onChange;
}

test('a screen reader finds one switch, whose press toggles the value', () => {
  const onChange = renderRow();

  fireEvent.press(screen.getByRole('switch'));

  expect(onChange.mock.calls).toEqual([[true]]);
});

test('the platform’s switch reports its value', () => {
  const onChange = renderRow();

  screen.UNSAFE_getByType(Switch).props.onValueChange(true);

  expect(onChange.mock.calls).toEqual([[true]]);
});
