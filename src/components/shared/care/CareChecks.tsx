import clsx from 'clsx';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { t } from '@/i18n';
import type { RoundAnimal } from '@/services/api';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { CARE_ICONS } from './care-icons';
import { useRoundChecks } from './useRoundChecks';

const MIN_CHECK_WIDTH = 84;

/** One toggle for each kind of routine care. */
export function CareChecks({ animal }: { animal: RoundAnimal }) {
  const { fontScale } = useWindowDimensions();
  const { checks, changeCheck } = useRoundChecks(animal);
  return (
    <View className="flex-row flex-wrap gap-2">
      {checks.map(({ kind, isDone }) => (
        <Pressable
          key={kind}
          role="checkbox"
          aria-checked={isDone}
          aria-label={t('care.checkLabel', { kind: t(`care.kind.${kind}`), name: animal.displayName })}
          onPress={() => changeCheck(kind, !isDone)}
          style={{ flexBasis: MIN_CHECK_WIDTH * fontScale }}
          className={clsx(
            'min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-field border px-1 active:opacity-70',
            isDone ? 'border-primary bg-success-tint' : 'border-border bg-surface',
          )}
        >
          <Icon
            name={isDone ? 'checkmark-circle' : CARE_ICONS[kind]}
            color={isDone ? 'success' : 'textMuted'}
            size={18}
          />
          <AppText variant="label" color={isDone ? 'success' : 'textMuted'}>
            {t(`care.kind.${kind}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

/** The state of the same care, for a user who cannot log it. */
export function CareCheckBadges({ checks }: Pick<RoundAnimal, 'checks'>) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {checks.map(({ kind, isDone }) =>
        isDone ? (
          <Badge key={kind} tone="success" icon="checkmark-circle" label={t(`care.kind.${kind}`)} />
        ) : (
          <Badge key={kind} tone="info" icon={CARE_ICONS[kind]} label={t(`care.notDone.${kind}`)} />
        ),
      )}
    </View>
  );
}
