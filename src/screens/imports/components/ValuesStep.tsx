import { useState } from 'react';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { ListGroup } from '@/components/shared/ListGroup';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { RadioRow } from '@/components/shared/RadioRow';
import { Section } from '@/components/shared/Section';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import type { ImportValue } from '@/services/api';
import type { MappingStepProps } from '../import-steps';
import { MappingRow } from './MappingRow';

function getSourceLabel({ source }: ImportValue): string {
  return source || t('imports.values.emptyCell');
}

function DateOrderQuestion({ record: { mapping, preview }, onChange }: MappingStepProps) {
  if (!preview.ambiguousDate) return null;
  const { text, monthFirstDate, dayFirstDate } = preview.ambiguousDate;
  const dateOrderOptions = [
    { dateOrder: 'month_first', date: monthFirstDate },
    { dateOrder: 'day_first', date: dayFirstDate },
  ] as const;

  return (
    <Section title={t('imports.values.dateQuestion', { text })}>
      <ListGroup>
        {dateOrderOptions.map(({ dateOrder, date }) => (
          <RadioRow
            key={dateOrder}
            option={{
              value: dateOrder,
              label: formatDate(date, 'long'),
              description: t(`imports.values.dateOrders.${dateOrder}`),
            }}
            isSelected={mapping.dateOrder === dateOrder}
            onPress={() => onChange({ dateOrder })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ValuesStep({ record, onChange }: MappingStepProps) {
  const { values } = record.mapping;
  const { choices } = record.options;
  const [editedValue, setEditedValue] = useState<ImportValue>();
  const unknownValues = values.filter((value) => value.target === null);
  const editedTargets = choices.find(({ field }) => field === editedValue?.field)?.targets ?? [];

  function renderValue(value: ImportValue) {
    const { field, source, target, rowCount } = value;
    return (
      <MappingRow
        key={`${field}:${source}`}
        source={getSourceLabel(value)}
        detail={joinDetails(
          target === null && t(`imports.fields.${field}`),
          t('imports.rowCount', { count: rowCount }),
        )}
        target={
          target
            ? { label: t(`imports.targets.${target}`), tone: 'success' }
            : { label: t('common.choose'), tone: 'warning' }
        }
        onPress={() => setEditedValue(value)}
      />
    );
  }

  return (
    <>
      <DateOrderQuestion record={record} onChange={onChange} />
      {unknownValues.length === 0 ? (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title={t('imports.values.allKnownTitle')}
          message={t('imports.values.allKnownMessage')}
        />
      ) : (
        <Section title={t('imports.values.unknownTitle')}>
          <ListGroup>{unknownValues.map(renderValue)}</ListGroup>
          <AppText variant="caption" color="textMuted">
            {t('imports.values.unknownMessage')}
          </AppText>
        </Section>
      )}
      {choices.map(({ field }) => {
        const knownValues = values.filter((value) => value.field === field && value.target !== null);
        return (
          knownValues.length > 0 && (
            <Section key={field} title={t(`imports.fields.${field}`)}>
              <ListGroup>{knownValues.map(renderValue)}</ListGroup>
            </Section>
          )
        );
      })}
      {editedValue && (
        <OptionSheet
          title={joinDetails(t(`imports.fields.${editedValue.field}`), getSourceLabel(editedValue))}
          options={[
            ...editedTargets.map((target) => ({ value: target, label: t(`imports.targets.${target}`) })),
            { value: null, label: t('imports.values.reject') },
          ]}
          value={editedValue.target}
          onSelect={(target) => onChange({ values: [{ ...editedValue, target }] })}
          onClose={() => setEditedValue(undefined)}
        />
      )}
    </>
  );
}
