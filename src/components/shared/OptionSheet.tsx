import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { t } from '@/i18n';
import type { Option } from '@/lib/options';
import { AppText } from './AppText';
import { NoResults } from './EmptyState';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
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
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
            className="min-h-control flex-row items-center gap-3 py-2 active:opacity-60"
          >
            {option.icon && <IconTile icon={option.icon} />}
            <View className="flex-1">
              <AppText variant="rowTitle">{option.label}</AppText>
              {option.description ? (
                <AppText variant="caption" color="textMuted">
                  {option.description}
                </AppText>
              ) : null}
            </View>
            {option.value === value ? (
              <Icon name="checkmark-circle" color="primary" size={24} />
            ) : (
              <Icon name="ellipse-outline" color="inputBorder" size={24} />
            )}
          </Pressable>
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
