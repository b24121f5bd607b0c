import clsx from 'clsx';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { Species } from '@/services/api';
import { AppText } from '../AppText';
import { ILLUSTRATIONS } from '../illustrations';
import { OptionSheet } from '../OptionSheet';
import { SpeciesSilhouette } from '../SpeciesSilhouette';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const COMMON_SPECIES = [
  { species: 'dog', illustration: ILLUSTRATIONS.goldenDog, tintClass: 'bg-warning-tint' },
  { species: 'cat', illustration: ILLUSTRATIONS.greyCat, tintClass: 'bg-danger-tint' },
  { species: 'rabbit', illustration: ILLUSTRATIONS.fawnRabbit, tintClass: 'bg-info-tint' },
] as const;

interface SpeciesTileProps {
  label: string;
  tintClass: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function SpeciesTile({ label, tintClass, isSelected, onPress, children }: SpeciesTileProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center gap-1 rounded-field border px-1 pb-2 pt-2.5 active:opacity-70',
        isSelected ? 'border-primary bg-success-tint' : 'border-border bg-surface',
      )}
    >
      <View className={clsx('h-10 w-10 items-center justify-center overflow-hidden rounded-full', tintClass)}>
        {children}
      </View>
      <AppText
        variant="label"
        color={isSelected ? 'success' : 'textMuted'}
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}

/** Holds a Species, or null. The last tile opens the less common species. */
export function SpeciesField<Values extends FieldValues>(fieldProps: FieldProps<Values>) {
  const { value, setValue, frameProps } = useField<Values, Species | null>(fieldProps);
  const [isOpen, setIsOpen] = useState(false);
  const otherOptions = toOptions(t('labels.species', { returnObjects: true })).filter((option) =>
    COMMON_SPECIES.every(({ species }) => species !== option.value),
  );
  const selectedOption = otherOptions.find((option) => option.value === value);

  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row gap-2">
        {COMMON_SPECIES.map(({ species, illustration, tintClass }) => (
          <SpeciesTile
            key={species}
            label={t(`labels.species.${species}`)}
            tintClass={tintClass}
            isSelected={species === value}
            onPress={() => setValue(species)}
          >
            <Image source={illustration} accessibilityLabel="" style={{ width: 40, height: 40 }} />
          </SpeciesTile>
        ))}
        <SpeciesTile
          label={selectedOption?.label ?? t('labels.species.other')}
          tintClass="bg-neutral-tint"
          isSelected={selectedOption !== undefined}
          onPress={() => setIsOpen(true)}
        >
          <SpeciesSilhouette species={selectedOption?.value ?? 'other'} size={26} />
        </SpeciesTile>
      </View>
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={otherOptions}
          value={value}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
