import { useController, type FieldValues } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { Chip } from '../Chip';
import { TextField, type TextFieldProps } from './TextField';

const MAX_VISIBLE_SUGGESTION_COUNT = 8;

/** Free text with the matching `suggestions` as chips below it. */
export function SuggestionField<Values extends FieldValues>({
  suggestions,
  ...fieldProps
}: TextFieldProps<Values> & { suggestions: string[] }) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const typedText = String(field.value).trim().toLowerCase();
  const matches = suggestions.filter((suggestion) => suggestion.toLowerCase().includes(typedText));

  return (
    <View className="gap-2">
      <TextField autoCorrect={false} {...fieldProps} />
      {matches.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2"
        >
          {matches.slice(0, MAX_VISIBLE_SUGGESTION_COUNT).map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === field.value}
              onPress={() => field.onChange(suggestion === field.value ? '' : suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
