import { BreakdownBars } from '@/components/shared/charts/BreakdownBars';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { ExpenseCategory, ExpenseCategoryTotal } from '@/services/api';

interface ExpenseBreakdownProps {
  categories: ExpenseCategoryTotal[];
  onPressCategory?: (category: ExpenseCategory) => void;
}

export function ExpenseBreakdown({ categories, onPressCategory }: ExpenseBreakdownProps) {
  const { formatMoney } = useFormat();
  return (
    <BreakdownBars
      color="accent"
      formatValue={formatMoney}
      rows={categories.map(({ category, amountCents }) => ({
        key: category,
        label: t(`expenses.categories.${category}`),
        value: amountCents,
        onPress: onPressCategory && (() => onPressCategory(category)),
      }))}
    />
  );
}
