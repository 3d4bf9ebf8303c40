import { screen } from '@testing-library/react-native';

import { AppText, StatColumns } from '../../components/ui';
import { renderComponent, setFontScale } from '../support';

const STATS = [{ label: 'National rank', value: '#214' }];

it.each([
  [1, '#214National rank'],
  [2, 'National rank#214'],
])('reads a stat at font scale %s as "%s"', async (fontScale, expectedText) => {
  setFontScale(fontScale);

  await renderComponent(<StatColumns stats={STATS} />);

  const texts = screen.getAllByText(/./).map((text) => text.props.children);
  expect(texts.join('')).toBe(expectedText);
});

it('caps the scaling of a title but not of body text', async () => {
  await renderComponent(
    <>
      <AppText variant="title">Title</AppText>
      <AppText>Body</AppText>
    </>,
  );

  expect(screen.getByText('Title')).toHaveProp('maxFontSizeMultiplier', 1.5);
  expect(screen.getByText('Body').props.maxFontSizeMultiplier).toBeUndefined();
});
