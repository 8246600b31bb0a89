import BottomSheet from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform, Switch, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { Sheet } from '@/components/ui/Sheet';
import { Tab, TabList } from '@/components/ui/Tab';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { enterBackground, enterForeground } from '@/store/device';
import { pressControl, tap } from '@test/support/userEvents';

// The real sheet ignores `close` and `expand` until it has a layout, which Jest never gives it.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const CLOCK = { zone: 'UTC', uses24Hours: false };

const renderWithInsets = (element) =>
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('ToggleRow', () => {
  function renderRow(props = {}) {
    const onChange = jest.fn();
    render(<ToggleRow label="Quiet hours" on onChange={onChange} {...props} />);
    return onChange;
  }

  test.each([true, false])('shows the platform Switch with the value %s', (on) => {
    renderRow({ on });
    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(on);
  });

  test('exposes one switch to screen readers', () => {
    renderRow();
    expect(screen.getByRole('switch')).toHaveAccessibleName('Quiet hours');
  });

  test('toggles on a tap of its label', async () => {
    const onChange = renderRow();
    await tap(screen.getByText('Quiet hours'));
    expect(onChange.mock.calls).toEqual([[false]]);
  });

  test('ignores a press while disabled', async () => {
    const onChange = renderRow({ disabled: true });
    await pressControl('switch', 'Quiet hours');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('shows its icon', async () => {
    renderRow({ icon: 'moon-outline' });
    await act(async () => {});
    expect(screen.UNSAFE_getByType(Icon).props.name).toBe('moon-outline');
  });
});

describe('Sheet', () => {
  const close = jest.spyOn(BottomSheet.prototype, 'close');
  const expand = jest.spyOn(BottomSheet.prototype, 'expand');
  const getBottomSheet = () => screen.UNSAFE_getByType(BottomSheet);

  function renderSheet(props = {}) {
    enterForeground(CLOCK);
    renderWithInsets(
      <Sheet title="Filters" onClose={jest.fn()} {...props}>
        <Text>Severity</Text>
      </Sheet>,
    );
  }

  test('is remounted when the app returns from the background', () => {
    renderSheet();
    const initialInstance = getBottomSheet().instance;
    act(() => enterBackground());
    act(() => enterForeground(CLOCK));
    expect(getBottomSheet().instance === initialInstance).toBe(false);
  });

  test('closes on a tap outside it', async () => {
    renderSheet();
    await tap(screen.getByTestId('dismiss-area'));
    expect(close).toHaveBeenCalledTimes(1);
  });

  test('stays open after a double tap on the control that opened it', async () => {
    render(<Button label="Filters" onPress={jest.fn()} />);
    await tap(screen.getByRole('button'));
    renderSheet();
    await tap(screen.getByTestId('dismiss-area'), { intervalMs: 200 });
    expect(close).not.toHaveBeenCalled();
  });

  test.each([
    ['expands when it opens with a screen reader', true, 1],
    ['stays at its first snap point without a screen reader', false, 0],
  ])('%s', async (_, screenReaderEnabled, expectedCount) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(screenReaderEnabled);
    renderSheet();
    await getBottomSheet().props.onChange(0);
    expect(expand).toHaveBeenCalledTimes(expectedCount);
  });

  test('has only Done when it is given no action', () => {
    renderSheet();
    expect(screen.getByRole('button')).toHaveTextContent('Done');
  });

  test('announces its caption', () => {
    renderSheet({ caption: '3 updates' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('3 updates');
  });
});

test.each([
  ['Dialog', Dialog],
  ['Sheet', Sheet],
])('%s dismisses the keyboard when it opens', (_, Overlay) => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderWithInsets(<Overlay title="Discard changes?" onClose={jest.fn()} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

describe('screen readers', () => {
  test('Tab has a role that the platform announces', () => {
    render(<Tab selected aria-label="Roster" />);
    const role = Platform.select({ ios: 'button', android: 'tab' });
    expect(screen.getByRole(role, { name: 'Roster' })).toBeSelected();
  });

  test('TabList has a role that the platform announces', () => {
    render(<TabList testID="tabs" />);
    const { role, accessibilityRole } = screen.getByTestId('tabs').props;
    expect(role ?? accessibilityRole).toBe(Platform.select({ ios: 'tabbar', android: 'tablist' }));
  });

  test('LiveText announces each new text once', () => {
    render(<LiveText>3 updates</LiveText>);
    screen.rerender(<LiveText>1 update</LiveText>);
    screen.rerender(<LiveText tone="red">1 update</LiveText>);
    const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;
    expect(calls).toEqual([['3 updates'], ['1 update']]);
  });

  test('a busy Button has an explicit label', async () => {
    render(<Button label="Restore" onPress={() => new Promise(() => {})} />);
    await pressControl('button', 'Restore');
    expect(screen.getByLabelText('Restore')).toBeBusy();
  });
});
