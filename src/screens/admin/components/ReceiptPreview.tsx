import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { Section } from '@/components/shared/Section';
import { t } from '@/i18n';
import type { Organisation } from '@/services/api';
import { OrganisationLogo } from './OrganisationLogo';

/** The parts of a donation receipt that come from the organisation's settings. */
export function ReceiptPreview({ organisation }: { organisation: Organisation }) {
  const { name, logoKey, taxId, taxStatusStatement } = organisation;
  return (
    <Section title={t('admin.tax.previewTitle')}>
      <ListGroup>
        <View className="flex-row items-center gap-3.5 py-3.5">
          <OrganisationLogo logoKey={logoKey} />
          <View className="flex-1">
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('admin.tax.receipt')}
            </AppText>
          </View>
        </View>
        <DetailRow label={t('admin.tax.receiptTaxId')} value={taxId} />
        {taxStatusStatement ? <AppText className="py-3">{taxStatusStatement}</AppText> : null}
      </ListGroup>
    </Section>
  );
}
