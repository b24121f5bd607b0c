import { View } from 'react-native';
import { hasOpenStay } from '@/components/shared/animals/animal-text';
import { TEMPERAMENT_FIELDS } from '@/components/shared/animals/CareAndAdoptionFields';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { Section } from '@/components/shared/Section';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import type { Animal } from '@/services/api';

const TEXT_FIELDS = ['description', 'diet', 'staffNotes'] as const;

export function AnimalFacts({ animal }: { animal: Animal }) {
  const { formatMoney } = useFormat();
  const { estimatedBirthDate, size, adoptionFeeCents } = animal;
  return (
    <Section title={t('animals.sections.about')}>
      <ListGroup>
        {TEXT_FIELDS.filter((field) => animal[field]).map((field) => (
          <View key={field} className="gap-0.5 py-3">
            <AppText color="textMuted">{t(`animals.fields.${field}`)}</AppText>
            <AppText selectable>{animal[field]}</AppText>
          </View>
        ))}
        <DetailRow label={t('animals.fields.species')} value={t(`labels.species.${animal.species}`)} />
        <DetailRow label={t('animals.fields.colour')} value={animal.colour} />
        {size && <DetailRow label={t('animals.fields.size')} value={t(`labels.size.${size}`)} />}
        <DetailRow
          label={t('animals.fields.birthDate')}
          value={estimatedBirthDate && formatDate(estimatedBirthDate)}
        />
        <DetailRow label={t('animals.fields.sterilised')} value={t(`labels.triState.${animal.sterilised}`)} />
        <DetailRow label={t('animals.fields.microchip')} value={animal.microchip} />
        {animal.externalId ? (
          <DetailRow label={t('animals.fields.previousId')} value={animal.externalId} />
        ) : null}
        {TEMPERAMENT_FIELDS.filter((field) => animal[field] === 'no').map((field) => (
          <DetailRow key={field} label={t(`animals.fields.${field}`)} value={t('labels.triState.no')} />
        ))}
        {adoptionFeeCents !== null && hasOpenStay(animal.status) && (
          <DetailRow label={t('animals.fields.adoptionFee')} value={formatMoney(adoptionFeeCents)} />
        )}
      </ListGroup>
    </Section>
  );
}
