import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { Typography } from '../../app/src/components/basics/Typography';
import { Button } from '../../app/src/components/controls/Button';

afterEach(() => jest.restoreAllMocks());

test('a button that was busy says that it is enabled, or Android would leave it disabled', () => {
  render(<Button label="Save" busy onPress={() => {}} />);
  screen.rerender(<Button label="Save" busy={false} onPress={() => {}} />);
  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
});

test.each([
  ['android', 1, 22],
  ['android', 2, undefined],
  ['ios', 2, 22],
] as const)(
  'on %s, text at %d times its size has the line height %s',
  (platform, scale, height) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
    render(<Typography>Home</Typography>);
    expect(StyleSheet.flatten(screen.getByText('Home').props.style).lineHeight).toBe(height);
  },
);
