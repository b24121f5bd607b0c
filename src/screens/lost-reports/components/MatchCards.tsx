import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getSecondaryId } from '@/components/shared/animals/animal-text';
import { AppText } from '@/components/shared/AppText';
import type { BadgeProps } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import type { AnimalMatch, MatchReason, MatchStrength, ReportMatch } from '@/services/api';
import type { Tone } from '@/theme/colors';
import { ReportSummary, SubjectSummary } from './SubjectSummary';

const STRENGTH_TONES: Record<MatchStrength, Tone> = {
  microchip: 'success',
  strong: 'tertiary',
  possible: 'neutral',
};

function getStrengthBadge(strength: MatchStrength): BadgeProps {
  return { label: t(`lostReports.strengths.${strength}`), tone: STRENGTH_TONES[strength] };
}

interface MatchCardProps {
  reasons: MatchReason[];
  button?: ReactNode;
  onOpen: () => void;
  children: ReactNode;
}

function MatchCard({ reasons, button, onOpen, children }: MatchCardProps) {
  return (
    <Card isPadded={false} className="gap-2.5 p-2.5">
      <Pressable role="button" onPress={onOpen} className="gap-2.5 active:opacity-60">
        {children}
        <View className="flex-row flex-wrap gap-x-3 gap-y-1 px-1">
          {reasons.map((reason) => (
            <View key={reason} className="flex-row items-center gap-1">
              <Icon name="checkmark-circle" color="success" size={15} />
              <AppText variant="caption">{t(`lostReports.reasons.${reason}`)}</AppText>
            </View>
          ))}
        </View>
      </Pressable>
      {button}
    </Card>
  );
}

export function ReportMatchCard({ match, onOpen }: { match: ReportMatch; onOpen: () => void }) {
  return (
    <MatchCard reasons={match.reasons} onOpen={onOpen}>
      <ReportSummary report={match.report} badge={getStrengthBadge(match.strength)} />
    </MatchCard>
  );
}

interface AnimalMatchCardProps {
  match: AnimalMatch;
  isSaving: boolean;
  onOpen: () => void;
  onMatch?: () => void;
}

export function AnimalMatchCard({ match, isSaving, onOpen, onMatch }: AnimalMatchCardProps) {
  const { animal, intakeDate, strength, reasons } = match;
  const stayText = intakeDate
    ? t('lostReports.arrived', { date: formatDate(intakeDate, 'short') })
    : t(`labels.animalStatus.${animal.status}`);
  return (
    <MatchCard
      reasons={reasons}
      onOpen={onOpen}
      button={
        onMatch && (
          <Button
            label={t('lostReports.matchTo', { name: animal.displayName })}
            variant={strength === 'microchip' ? 'primary' : 'secondary'}
            size="small"
            isBusy={isSaving}
            onPress={onMatch}
          />
        )
      }
    >
      <SubjectSummary
        subject={animal}
        title={animal.displayName}
        badge={getStrengthBadge(strength)}
        caption={joinDetails(getSecondaryId(animal), stayText)}
      />
    </MatchCard>
  );
}
