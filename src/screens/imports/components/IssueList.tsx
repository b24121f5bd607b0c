import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { ListGroup } from '@/components/shared/ListGroup';
import { Section } from '@/components/shared/Section';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { ImportIssue } from '@/services/api';
import type { Tone } from '@/theme/colors';

interface IssueListProps {
  title: string;
  tone: Tone;
  issues: ImportIssue[];
  /** Content below the list. */
  children?: ReactNode;
}

export function IssueList({ title, tone, issues, children }: IssueListProps) {
  const { hasLargeText } = useLayout();
  if (issues.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {issues.map(({ message, rowCount, firstLineNumber, firstValue }) => (
          <View
            key={message}
            className={hasLargeText ? 'items-start gap-1 py-3' : 'flex-row items-center gap-3 py-3'}
          >
            <View className={hasLargeText ? 'w-full gap-0.5' : 'flex-1 gap-0.5'}>
              <AppText weight="semibold">{message}</AppText>
              <AppText variant="caption" color="textMuted">
                {joinDetails(t('imports.preview.firstLine', { lineNumber: firstLineNumber }), firstValue)}
              </AppText>
            </View>
            <Badge label={t('imports.rowCount', { count: rowCount })} tone={tone} />
          </View>
        ))}
      </ListGroup>
      {children}
    </Section>
  );
}
