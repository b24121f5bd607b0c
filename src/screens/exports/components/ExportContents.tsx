import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Grid } from '@/components/shared/Grid';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { StatTile } from '@/components/shared/StatTile';
import { t } from '@/i18n';
import { formatFileSize } from '@/lib/file-size';
import { formatNumber, joinDetails } from '@/lib/format';
import type { ExportSummary } from '@/services/api';

export function ExportContents({ summary }: { summary: ExportSummary }) {
  return (
    <>
      <Card isPadded={false} className="items-center gap-4 p-6">
        <IconTile icon="archive-outline" size={72} />
        <View className="gap-1">
          <AppText variant="figure" className="text-center">
            {t('dataExport.introTitle')}
          </AppText>
          <AppText color="textMuted" className="text-center">
            {t('dataExport.introMessage')}
          </AppText>
        </View>
      </Card>
      <Section title={t('dataExport.contents')}>
        <Grid columnCount={3}>
          <StatTile label={t('dataExport.animals')} value={formatNumber(summary.animalCount)} />
          <StatTile label={t('dataExport.stays')} value={formatNumber(summary.stayCount)} />
          <StatTile label={t('dataExport.people')} value={formatNumber(summary.personCount)} />
        </Grid>
        <ListGroup>
          <ListRow
            title={t('dataExport.recordsTitle')}
            subtitle={t('dataExport.recordsMessage')}
            leading={<IconTile icon="grid-outline" tone="info" />}
          />
          <ListRow
            title={t('dataExport.filesTitle')}
            subtitle={joinDetails(
              t('dataExport.fileCount', { count: summary.fileCount }),
              summary.fileCount > 0 && formatFileSize(summary.fileBytes),
            )}
            leading={<IconTile icon="images-outline" tone="tertiary" />}
          />
          <ListRow
            title={t('dataExport.secretsTitle')}
            subtitle={t('dataExport.secretsMessage')}
            leading={<IconTile icon="lock-closed-outline" tone="warning" />}
          />
        </ListGroup>
      </Section>
    </>
  );
}
