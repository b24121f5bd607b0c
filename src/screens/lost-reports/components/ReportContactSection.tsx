import { EmptySection } from '@/components/shared/EmptySection';
import { ContactCard } from '@/components/shared/people/ContactCard';
import { Section } from '@/components/shared/Section';
import { t } from '@/i18n';
import type { LostReport } from '@/services/api';

interface ReportContactSectionProps {
  report: LostReport;
  /** Undefined for a user who cannot edit the report. */
  onAdd: (() => void) | undefined;
}

export function ReportContactSection({
  report: { contact, kind, status },
  onAdd,
}: ReportContactSectionProps) {
  const title = t(`lostReports.contacts.${kind}`);
  if (contact) {
    return (
      <Section title={title}>
        <ContactCard person={contact} />
      </Section>
    );
  }
  if (status === 'closed') return null;
  return (
    <Section
      title={title}
      action={onAdd && { icon: 'add', label: t(`lostReports.addContact.${kind}`), onPress: onAdd }}
    >
      <EmptySection
        icon="call-outline"
        tone="warning"
        title={t('lostReports.noContactTitle')}
        message={t('lostReports.noContactMessage')}
      />
    </Section>
  );
}
