import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useColors } from '@/context/ColorContext';
import { t } from '@/i18n';
import { MAX_PINNED_FONT_SCALE } from '@/theme/typography';
import { Icon } from './Icon';
import { IconButton, type IconAction } from './IconButton';

const DEBOUNCE_MS = 200;
/** Unlike typed text, a placeholder cannot be scrolled, so it must fit. */
const MAX_PLACEHOLDER_SCALE = 1.2;

interface SearchBarProps {
  placeholder: string;
  /** The applied search text. Setting it to '' clears the field. */
  value: string;
  /** Called when typing pauses, so a keystroke re-renders only this control. */
  onSearch: (text: string) => void;
  action?: IconAction;
  autoFocus?: boolean;
}

export function SearchBar({ placeholder, value, onSearch, action, autoFocus }: SearchBarProps) {
  const colors = useColors();
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value === '') setText('');
  }

  const applySearch = useEffectEvent(() => onSearch(text.trim()));
  useEffect(() => {
    const timeout = setTimeout(() => applySearch(), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-full border border-border bg-surface pl-4 pr-1 web:focus-within:border-primary lg:max-w-[656px]">
      <Icon name="search-outline" size={20} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={text ? MAX_PINNED_FONT_SCALE : MAX_PLACEHOLDER_SCALE}
        className="min-w-0 flex-1 self-stretch font-regular text-[16px] text-text web:outline-none"
      />
      {text ? (
        <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={() => setText('')} />
      ) : (
        action && <IconButton {...action} />
      )}
    </View>
  );
}
