import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Chip } from '@/components/shared/Chip';
import { ListGroup } from '@/components/shared/ListGroup';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { Section } from '@/components/shared/Section';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { toOptions } from '@/lib/options';
import { isRequiredFieldMissing, type MappingStepProps } from '../import-steps';
import { MappingRow } from './MappingRow';

export function ColumnsStep({ record, onChange }: MappingStepProps) {
  const { mapping, preview, options } = record;
  const [editedIndex, setEditedIndex] = useState<number>();
  const columns = preview.columns.map(({ header, samples }, index) => ({
    index,
    title: header || t('imports.columns.untitled', { columnNumber: index + 1 }),
    detail: joinDetails(...samples) || t('imports.columns.noSamples'),
    field: mapping.columns[index] ?? null,
  }));
  const mappedColumns = columns.filter((column) => column.field !== null);
  const unmappedColumns = columns.filter((column) => column.field === null);
  const editedColumn = columns.find((column) => column.index === editedIndex);
  const requiredFieldLabel = t(`imports.fields.${options.requiredField}`);

  function renderColumn({ index, title, detail, field }: (typeof columns)[number]) {
    return (
      <MappingRow
        key={index}
        source={title}
        detail={detail}
        target={
          field ? { label: t(`imports.fields.${field}`), tone: 'success' } : { label: t('common.choose') }
        }
        onPress={() => setEditedIndex(index)}
      />
    );
  }

  return (
    <>
      <Section
        title={t('imports.columns.recordType')}
        note={t('imports.rowCount', { count: record.rowCount })}
      >
        <View className="flex-row flex-wrap gap-2">
          {toOptions(t('imports.columns.recordTypes', { returnObjects: true })).map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isFlexible
              isSelected={value === mapping.recordType}
              onPress={() => onChange({ recordType: value })}
            />
          ))}
        </View>
      </Section>
      {preview.sheetName !== null && (
        <Banner
          tone="info"
          icon="layers-outline"
          title={t('imports.columns.sheetTitle', { sheetName: preview.sheetName })}
          message={t('imports.columns.sheetMessage')}
        />
      )}
      {isRequiredFieldMissing(record) && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t('imports.columns.requiredTitle', { field: requiredFieldLabel })}
          message={t('imports.columns.requiredMessage', { field: requiredFieldLabel })}
        />
      )}
      {mappedColumns.length > 0 && (
        <Section
          title={t('imports.columns.mapped')}
          note={t('imports.columns.mappedCount', {
            mappedCount: mappedColumns.length,
            columnCount: columns.length,
          })}
        >
          <ListGroup>{mappedColumns.map(renderColumn)}</ListGroup>
        </Section>
      )}
      {unmappedColumns.length > 0 && (
        <Section title={t('imports.columns.unmapped')}>
          <ListGroup>{unmappedColumns.map(renderColumn)}</ListGroup>
        </Section>
      )}
      {editedColumn && (
        <OptionSheet
          title={editedColumn.title}
          options={[
            { value: null, label: t('imports.columns.leaveOut') },
            ...options.fields.map((field) => ({ value: field, label: t(`imports.fields.${field}`) })),
          ]}
          value={editedColumn.field}
          onSelect={(field) =>
            onChange({ columns: columns.map((column) => (column === editedColumn ? field : column.field)) })
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
