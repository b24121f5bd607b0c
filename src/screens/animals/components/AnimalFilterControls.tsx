import { useState } from 'react';
import { View } from 'react-native';
import { ANY_SPECIES_OPTIONS } from '@/components/shared/animals/species-options';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { FieldFrame } from '@/components/shared/fields/FieldFrame';
import { formatKennel } from '@/components/shared/kennels/kennel-text';
import { KennelPickerSheet } from '@/components/shared/kennels/KennelPickerSheet';
import { OptionSheet } from '@/components/shared/OptionSheet';
import type { TabsProps } from '@/components/shared/SegmentedControl';
import { Sheet } from '@/components/shared/Sheet';
import { useSession } from '@/context/SessionContext';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { SORT_OPTIONS, VIEW_OPTIONS, type FilterControlProps } from '../animal-filters';

interface ChoiceProps<Value> extends TabsProps<Value> {
  title: string;
}

function useHasKennelFilter(): boolean {
  const { hasKennels } = useSession();
  const { hasPermission } = usePermissions();
  return hasKennels && hasPermission('kennels:read');
}

function KennelMenu({ filters: { kennel }, onChange }: FilterControlProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectKennel(selectedKennel: typeof kennel) {
    setIsOpen(false);
    onChange({ kennel: selectedKennel });
  }

  return (
    <View className="items-start">
      <Chip
        role="button"
        label={kennel ? formatKennel(kennel) : t('animals.filters.anyKennel')}
        isSelected={kennel !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <KennelPickerSheet
          isShowingAll
          title={t('animals.fields.kennel')}
          footerAction={{ label: t('animals.filters.anyKennel'), onPress: () => selectKennel(null) }}
          onSelect={selectKennel}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

function ChoiceMenu<Value>({
  label,
  isSelected = false,
  onChange,
  ...sheetProps
}: ChoiceProps<Value> & { label?: string; isSelected?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = sheetProps.options.find((option) => option.value === sheetProps.value)?.label;
  return (
    <>
      <Chip
        role="button"
        label={label ?? selectedLabel ?? sheetProps.title}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ChoiceGroup<Value>({ title, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <FieldFrame label={title}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** The filters of a desktop, as a row of menus. */
export function AnimalFilterMenus({ filters, onChange }: FilterControlProps) {
  const hasKennelFilter = useHasKennelFilter();
  return (
    <View className="flex-row gap-2">
      <ChoiceMenu
        title={t('animals.fields.status')}
        label={t('animals.fields.status')}
        options={VIEW_OPTIONS}
        value={filters.view}
        onChange={(view) => onChange({ view })}
      />
      <ChoiceMenu
        title={t('animals.fields.species')}
        isSelected={filters.species !== null}
        options={ANY_SPECIES_OPTIONS}
        value={filters.species}
        onChange={(species) => onChange({ species })}
      />
      {hasKennelFilter && <KennelMenu filters={filters} onChange={onChange} />}
      <ChoiceMenu
        title={t('animals.filters.sort')}
        options={SORT_OPTIONS}
        value={filters.sort}
        onChange={(sort) => onChange({ sort })}
      />
    </View>
  );
}

/** The filters of a phone or tablet. A choice applies immediately. */
export function AnimalFilterSheet({
  filters,
  onChange,
  onClear,
  onClose,
}: FilterControlProps & { onClear: () => void; onClose: () => void }) {
  const hasKennelFilter = useHasKennelFilter();
  return (
    <Sheet
      title={t('animals.filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.clear')} variant="secondary" onPress={onClear} />
          <Button label={t('animals.filters.showResults')} isFlexible onPress={onClose} />
        </>
      }
    >
      <ChoiceGroup
        title={t('animals.filters.sort')}
        options={SORT_OPTIONS}
        value={filters.sort}
        onChange={(sort) => onChange({ sort })}
      />
      <ChoiceGroup
        title={t('animals.fields.status')}
        options={VIEW_OPTIONS}
        value={filters.view}
        onChange={(view) => onChange({ view })}
      />
      <ChoiceGroup
        title={t('animals.fields.species')}
        options={ANY_SPECIES_OPTIONS}
        value={filters.species}
        onChange={(species) => onChange({ species })}
      />
      {hasKennelFilter && (
        <FieldFrame label={t('animals.fields.kennel')}>
          <KennelMenu filters={filters} onChange={onChange} />
        </FieldFrame>
      )}
    </Sheet>
  );
}
