import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { t } from '@/i18n';
import { formatNumber, joinDetails } from '@/lib/format';
import type { FeedBreed } from '@/services/api';

interface BreedSectionProps {
  title: string;
  breeds: FeedBreed[];
  /** Undefined while the mapping cannot be changed. */
  onSelect: ((breed: FeedBreed) => void) | undefined;
}

export function BreedSection({ title, breeds, onSelect }: BreedSectionProps) {
  if (breeds.length === 0) return null;
  return (
    <Section title={title} note={formatNumber(breeds.length)}>
      <ListGroup>
        {breeds.map((feedBreed) => {
          const { species, breed, animalCount, siteBreed, isMapped } = feedBreed;
          return (
            <ListRow
              key={`${species}:${breed}`}
              title={breed || t('feeds.unspecifiedBreed')}
              subtitle={joinDetails(
                t(`labels.species.${species}`),
                t('feeds.animalCount', { count: animalCount }),
              )}
              leading={<AnimalPhoto animal={{ species, photoKey: null }} />}
              trailing={
                siteBreed || !onSelect ? undefined : <Badge label={t('common.choose')} tone="warning" />
              }
              onPress={onSelect && (() => onSelect(feedBreed))}
            >
              {siteBreed ? (
                <AppText variant="caption" weight="semibold" color="success">
                  {joinDetails(t('feeds.sentAs', { breed: siteBreed }), isMapped && t('feeds.mapped'))}
                </AppText>
              ) : null}
            </ListRow>
          );
        })}
      </ListGroup>
    </Section>
  );
}
