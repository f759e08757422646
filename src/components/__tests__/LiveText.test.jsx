import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import LiveText from '../LiveText.jsx';

const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => jest.clearAllMocks());

test('an alert is announced when it appears', () => {
  render(<LiveText role="alert">Enter a name.</LiveText>);

  expect(listAnnouncements()).toEqual(['Enter a name.']);
});

test('other text is announced only when it changes', () => {
  render(<LiveText>June 2031</LiveText>);

  screen.rerender(<LiveText>July 2031</LiveText>);

  expect(listAnnouncements()).toEqual(['July 2031']);
});
