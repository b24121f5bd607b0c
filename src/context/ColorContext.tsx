import { vars } from 'nativewind';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { lightColors, type Colors } from '@/theme/colors';

const ColorContext = createContext(lightColors);

interface ColorScopeProps {
  colors: Colors;
  className: string;
  children: ReactNode;
}

/** Applies `colors` to its descendants, both to Tailwind classes and to `useColors`. */
export function ColorScope({ colors, className, children }: ColorScopeProps) {
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <ColorContext value={colors}>
      <View className={className} style={variables}>
        {children}
      </View>
    </ColorContext>
  );
}

export function useColors(): Colors {
  return use(ColorContext);
}
