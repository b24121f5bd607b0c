import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { TextField, type TextFieldProps } from './TextField';

const MAX_VISIBLE_SUGGESTION_COUNT = 8;

/** Once `text` is one of the suggestions, the others stay available as alternatives. */
function listMatches(suggestions: string[], text: string): string[] {
  const leadingSuggestions = suggestions.slice(0, MAX_VISIBLE_SUGGESTION_COUNT);
  if (leadingSuggestions.includes(text)) return leadingSuggestions;
  const search = text.trim().toLowerCase();
  return suggestions
    .filter((suggestion) => suggestion.toLowerCase().includes(search))
    .slice(0, MAX_VISIBLE_SUGGESTION_COUNT);
}

/** Free text with the matching `suggestions` as chips below it. */
export function SuggestionField<Values extends FieldValues>({
  suggestions,
  ...fieldProps
}: TextFieldProps<Values> & { suggestions: string[] }) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const { gutter } = useLayout();
  const matches = listMatches(suggestions, field.value);

  return (
    <View className="gap-2">
      <TextField autoCorrect={false} {...fieldProps} />
      {matches.length > 0 && (
        <ChipRow parentPadding={gutter}>
          {matches.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === field.value}
              onPress={() => field.onChange(suggestion === field.value ? '' : suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
