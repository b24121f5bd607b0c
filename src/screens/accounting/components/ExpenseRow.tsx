import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { Badge } from '@/components/shared/Badge';
import { IconTile, type TonedIcon } from '@/components/shared/IconTile';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Expense, ExpenseCategory } from '@/services/api';
import { LedgerRow } from './LedgerRow';

export const EXPENSE_TILES: Record<ExpenseCategory, TonedIcon> = {
  veterinary: { icon: 'medkit-outline', tone: 'danger' },
  medication: { icon: 'medical-outline', tone: 'tertiary' },
  food: { icon: 'restaurant-outline', tone: 'warning' },
  supplies: { icon: 'cube-outline', tone: 'success' },
  grooming: { icon: 'cut-outline', tone: 'tertiary' },
  transport: { icon: 'car-outline', tone: 'info' },
  facilities: { icon: 'home-outline', tone: 'info' },
  fundraising: { icon: 'megaphone-outline', tone: 'success' },
  administration: { icon: 'briefcase-outline', tone: 'neutral' },
  other: { icon: 'pricetag-outline', tone: 'neutral' },
};

interface ExpenseRowProps {
  expense: Expense;
  hasColumns?: boolean;
  onPress?: () => void;
}

export function ExpenseRow({ expense, ...rowProps }: ExpenseRowProps) {
  const { animal, voidReason } = expense;
  const category = t(`expenses.categories.${expense.category}`);
  return (
    <LedgerRow
      {...rowProps}
      title={expense.description || category}
      leading={
        animal ? <AnimalPhoto animal={animal} /> : <IconTile {...EXPENSE_TILES[expense.category]} size={44} />
      }
      date={expense.date}
      reference={category}
      description={joinDetails(
        voidReason && t('accounting.voidedBecause', { reason: voidReason }),
        animal?.displayName,
        expense.vendor,
      )}
      amountCents={expense.amountCents}
      badge={voidReason ? <Badge label={t('accounting.voided')} /> : null}
      isVoid={voidReason !== null}
    />
  );
}
