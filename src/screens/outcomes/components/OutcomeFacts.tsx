import { View } from 'react-native';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { ContactButtons } from '@/components/shared/people/ContactButtons';
import { PersonLinkRow } from '@/components/shared/PersonLinkRow';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { isSignedOutcomeType } from '@/lib/outcome-types';
import type { Outcome } from '@/services/api';

function listFacts(outcome: Outcome) {
  const { date, endDate, fosterDayCount, returnDeadline } = outcome;
  const isFoster = outcome.type === 'foster';
  const hasClosedStay = outcome.status === 'completed' && !isFoster;
  return [
    { label: t(isFoster ? 'outcomes.detail.started' : 'common.date'), value: formatDate(date, 'long') },
    { label: t('outcomes.detail.ended'), value: endDate && formatDate(endDate, 'long') },
    {
      label: t('outcomes.detail.timeInFoster'),
      value: fosterDayCount !== null && t('common.elapsedDays', { count: fosterDayCount }),
    },
    {
      label: t('outcomes.detail.lengthOfStay'),
      value: hasClosedStay && t('common.elapsedDays', { count: outcome.stayDayCount }),
    },
    {
      label: t('outcomes.detail.returnDeadline'),
      value: hasClosedStay && returnDeadline && formatDate(returnDeadline, 'long'),
    },
    { label: t('outcomes.detail.recordedBy'), value: outcome.recordedBy?.name },
    { label: t('outcomes.detail.overrideReason'), value: outcome.contract?.overrideReason },
  ];
}

export function OutcomeFacts({ outcome }: { outcome: Outcome }) {
  const { type, person, notes } = outcome;
  return (
    <>
      <ListGroup>
        <AnimalLinkRow animal={outcome.animal} />
        {person && (
          <View>
            <PersonLinkRow
              person={person}
              subtitle={isSignedOutcomeType(type) ? t(`outcomes.personLabel.${type}`) : undefined}
            />
            {(person.phone ?? person.email) ? (
              <View className="pb-3.5">
                <ContactButtons person={person} />
              </View>
            ) : null}
          </View>
        )}
      </ListGroup>
      <ListGroup>
        {listFacts(outcome).map(({ label, value }) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </ListGroup>
      {notes ? (
        <Card className="gap-1">
          <AppText variant="caption" color="textMuted">
            {t('outcomes.form.notes')}
          </AppText>
          <AppText selectable>{notes}</AppText>
        </Card>
      ) : null}
    </>
  );
}
