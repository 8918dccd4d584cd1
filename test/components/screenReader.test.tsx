import { render, screen } from '@testing-library/react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { AccessibilityInfo, Platform } from 'react-native';
import { Banner } from '../../src/components/Banner';
import { LiveText } from '../../src/components/LiveText';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { TextField } from '../../src/components/TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

/** TalkBack speaks a live region by itself, so an announcement would repeat it. */
function expectIosAnnouncements(expectedMessages: string[]) {
  const messages = announce.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.OS === 'ios' ? expectedMessages : []);
}

beforeEach(() => {
  jest.useFakeTimers();
  announce.mockClear();
});
afterEach(() => jest.useRealTimers());

test('announces a banner', () => {
  render(<Banner icon={CloudOff} title="Offline" />);

  expectIosAnnouncements(['Offline']);
});

test('announces the error of a field', () => {
  render(<TextField label="Name" />);

  screen.rerender(<TextField label="Name" errorMessage="Enter a name." />);

  expectIosAnnouncements(['Enter a name.']);
});

test('announces the change of a value, and not its initial state', () => {
  render(<LiveText>1.0×</LiveText>);

  screen.rerender(<LiveText>1.1×</LiveText>);

  expectIosAnnouncements(['1.1×']);
});

test('gives a segment a role that the platform announces', () => {
  render(
    <SegmentedControl
      segments={[{ value: 'all', label: 'All' }]}
      value="all"
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab')).toBeSelected();
});
