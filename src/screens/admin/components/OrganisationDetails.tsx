import { DetailRow } from '@/components/shared/DetailRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { t } from '@/i18n';
import type { Organisation, RegionalOptions } from '@/services/api';
import { WEEKDAY_OPTIONS } from '@/components/shared/holds/StrayHoldFields';
import { OrganisationLogo } from './OrganisationLogo';

function getOptionLabel(options: RegionalOptions['countries'], value: string): string {
  return options.find((option) => option.value === value)?.label ?? value;
}

export function OrganisationDetails({
  organisation,
  options,
}: {
  organisation: Organisation;
  options: RegionalOptions;
}) {
  const { strayHoldDays, strayHoldWeekdays } = organisation;
  const weekdays = WEEKDAY_OPTIONS.filter(({ value }) => strayHoldWeekdays.includes(value));
  return (
    <>
      <ListGroup>
        {organisation.logoKey ? (
          <ListRow
            title={t('admin.organisation.logo')}
            leading={<OrganisationLogo logoKey={organisation.logoKey} />}
          />
        ) : null}
        <DetailRow label={t('admin.organisation.name')} value={organisation.name} />
        <DetailRow label={t('admin.organisation.address')} value={organisation.address} />
        <DetailRow label={t('admin.organisation.phone')} value={organisation.phone} />
        <DetailRow label={t('admin.organisation.email')} value={organisation.email} />
      </ListGroup>
      {strayHoldDays ? (
        <Section title={t('admin.organisation.strayHold')}>
          <ListGroup>
            <DetailRow
              label={t('admin.organisation.strayHoldDays')}
              value={t('common.dayCount', { count: strayHoldDays })}
            />
            <DetailRow
              label={t('admin.organisation.strayHoldWeekdays')}
              value={weekdays.map(({ label }) => label).join(', ')}
            />
          </ListGroup>
        </Section>
      ) : null}
      <Section title={t('admin.organisation.region')}>
        <ListGroup>
          <DetailRow
            label={t('admin.organisation.country')}
            value={getOptionLabel(options.countries, organisation.countryCode)}
          />
          <DetailRow
            label={t('admin.organisation.timezone')}
            value={getOptionLabel(options.timezones, organisation.timezone)}
          />
          <DetailRow
            label={t('admin.organisation.currency')}
            value={getOptionLabel(options.currencies, organisation.currency)}
          />
          <DetailRow
            label={t('admin.organisation.weightUnit')}
            value={t(`admin.organisation.weightUnits.${organisation.weightUnit}`)}
          />
          <DetailRow
            label={t('admin.organisation.distanceUnit')}
            value={t(`admin.organisation.distanceUnits.${organisation.distanceUnit}`)}
          />
        </ListGroup>
      </Section>
    </>
  );
}
