import { createContext, use, type Ref } from 'react';
import { PixelRatio, Text, type TextProps } from 'react-native';
import { useColors } from '@/context/ColorContext';
import type { ColorName } from '@/theme/colors';
import { fontFamilies, MAX_FONT_SCALE, textVariants } from '@/theme/typography';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof textVariants;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof fontFamilies;
}

/** Like the platforms' own text styles, headings scale less than body text. */
const MAX_SCALED_FONT_SIZE = 32;

/** Limits how far the system's text size enlarges the text of all descendants. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Inserts zero-width spaces, so that an email address wraps at its punctuation and not inside a word. */
function addEmailBreakPoints(text: string): string {
  return text.replace(/\S+@\S+/g, (address) => address.replace(/[@._](?=\w)/g, '\u200B$&'));
}

/** All text. Size, weight and colour come from props; `className` is for layout and alignment. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const maxFontScale = use(MaxFontScaleContext);
  const weightStyle = weight && { fontFamily: fontFamilies[weight] };
  // Selectable text is unchanged, because a copy would include the inserted characters.
  const needsBreakPoints =
    typeof children === 'string' &&
    children.includes('@') &&
    !textProps.selectable &&
    PixelRatio.getFontScale() > 1;
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_SCALED_FONT_SIZE / textVariants[variant].fontSize)}
      {...textProps}
      style={[textVariants[variant], { color: colors[color] }, weightStyle, style]}
    >
      {needsBreakPoints ? addEmailBreakPoints(children) : children}
    </Text>
  );
}
