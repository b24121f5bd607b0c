import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Grid } from '@/components/shared/Grid';
import { Section } from '@/components/shared/Section';
import { StatTile } from '@/components/shared/StatTile';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { VetVisit, VetVisitDetail } from '@/services/api';

export function VetVisitFindings({ findings }: Pick<VetVisit, 'findings'>) {
  return (
    <Section title={t('medical.visits.findings')}>
      <Card>
        <AppText selectable color={findings ? 'text' : 'textMuted'}>
          {findings || t('medical.visits.noFindings')}
        </AppText>
      </Card>
    </Section>
  );
}

export function VetVisitCosts({ visit }: { visit: VetVisitDetail }) {
  const format = useFormat();
  return (
    <Grid columnCount={2}>
      <StatTile label={t('medical.visits.cost')} value={format.formatMoney(visit.costCents)} />
      <StatTile label={t('medical.visits.total')} value={format.formatMoney(visit.totalCostCents)} />
    </Grid>
  );
}
