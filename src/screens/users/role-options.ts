import { t } from '@/i18n';
import { toOptions } from '@/lib/options';

export const ROLE_OPTIONS = toOptions(t('labels.role', { returnObjects: true })).map((option) => ({
  ...option,
  description: t(`users.roleDescriptions.${option.value}`),
}));
