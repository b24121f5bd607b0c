import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import { ContractText } from '@/components/shared/ContractText';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { parseNumber } from '@/lib/numbers';
import type { SignedOutcomeType } from '@/services/api';
import type { templateFormSchema } from '../template-form';
import { useTemplatePreview } from '../useTemplatePreview';

const DEBOUNCE_MS = 300;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return debouncedText;
}

export function TemplatePreview({
  type,
  control,
}: {
  type: SignedOutcomeType;
  control: FormOf<typeof templateFormSchema>['control'];
}) {
  const [name, body, returnWindowDays] = useWatch({ control, name: ['name', 'body', 'returnWindowDays'] });
  const query = useTemplatePreview({
    type,
    body: useDebouncedText(body),
    returnWindowDays: parseNumber(returnWindowDays, 0) ?? 0,
  });
  return (
    <Section title={t('contractTemplates.views.preview')} note={t('contractTemplates.previewNote')}>
      <QueryBoundary query={query}>
        {({ blocks, unknownPlaceholders }) => (
          <>
            {unknownPlaceholders.length > 0 && (
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                title={t('contractTemplates.unknownPlaceholders')}
                message={unknownPlaceholders.join(', ')}
              />
            )}
            <Card>
              <ContractText title={name} blocks={blocks} />
            </Card>
          </>
        )}
      </QueryBoundary>
    </Section>
  );
}
