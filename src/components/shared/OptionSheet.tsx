import { useState } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import type { Option } from '@/lib/options';
import { AppText } from './AppText';
import { NoResults } from './EmptyState';
import { RadioRow } from './RadioRow';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';

const SEARCHABLE_OPTION_COUNT = 12;
const MAX_VISIBLE_OPTION_COUNT = 60;

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Chooses one of a fixed list of options. A long list gets a search field. */
export function OptionSheet<Value>({ title, options, value, onSelect, onClose }: OptionSheetProps<Value>) {
  const [search, setSearch] = useState('');
  const isSearchable = options.length > SEARCHABLE_OPTION_COUNT;
  const matches = options.filter(({ label }) => label.toLowerCase().includes(search.toLowerCase()));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isTall={isSearchable}
      headerContent={
        isSearchable && <SearchBar placeholder={t('common.search')} value={search} onSearch={setSearch} />
      }
    >
      {search && matches.length === 0 ? <NoResults onClear={() => setSearch('')} /> : null}
      <View>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
          <RadioRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <AppText variant="caption" color="textMuted" className="text-center">
          {t('common.searchForMore')}
        </AppText>
      )}
    </Sheet>
  );
}
