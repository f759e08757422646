import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';

import Overlay from '../Overlay.jsx';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

function NestedOverlays({ isInnerVisible = true, onClose }) {
  return (
    <Overlay isVisible onClose={() => onClose('outer')}>
      <Text>Outer</Text>
      <Overlay isVisible={isInnerVisible} onClose={() => onClose('inner')}>
        <Text>Inner</Text>
      </Overlay>
    </Overlay>
  );
}

test('a nested overlay shares the native modal of its parent', () => {
  render(<NestedOverlays />);

  expect(screen.getByText('Inner')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('the back button closes only the nested overlay', () => {
  const onClose = jest.fn();
  render(<NestedOverlays onClose={onClose} />);

  fireEvent(screen.getByText('Inner'), 'requestClose');

  expect(onClose.mock.calls).toEqual([['inner']]);
});

test('the parent is accessible again once the nested overlay closes', () => {
  render(<NestedOverlays />);
  expect(screen.queryByText('Outer')).toBeNull();

  screen.rerender(<NestedOverlays isInnerVisible={false} />);

  expect(screen.getByText('Outer')).toBeOnTheScreen();
});
