import { mdiCheckCircle } from '@mdi/js';
import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { Icon } from '../../components/ui/Icon';
import { colors } from '../../styles';

it('draws the named icon in a theme colour', () => {
  render(<Icon name="check-circle" color="gold" />);

  expect(screen.UNSAFE_getByType(Path).props).toEqual({ d: mdiCheckCircle, fill: colors.gold });
});

it('is an image for screen readers when it has a label', () => {
  render(<Icon name="check-circle" label="Done" />);

  expect(screen.getByLabelText('Done')).toBeOnTheScreen();
});

it('is hidden from screen readers without a label', () => {
  render(<Icon name="check-circle" />);

  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});

it('throws in development for a name that is not bundled', () => {
  expect(() => render(<Icon name="no-such-icon" />)).toThrow('npm run icons:generate');
});
