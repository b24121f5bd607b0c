import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { AppText } from '@/components/shared/AppText';

jest.mock('@/context/ColorContext', () => ({ useColors: () => ({}) }));
jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

it('lets an email address wrap at its punctuation in large text', () => {
  render(<AppText>sam.rivera@mail.example</AppText>);

  expect(screen.getByText('sam\u200B.rivera\u200B@mail\u200B.example')).toBeOnTheScreen();
});

it('leaves an email address that can be copied unchanged', () => {
  render(<AppText selectable>sam.rivera@mail.example</AppText>);

  expect(screen.getByText('sam.rivera@mail.example')).toBeOnTheScreen();
});
