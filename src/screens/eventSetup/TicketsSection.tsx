import React from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentSettings } from '../../api/payments';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/TextField';
import { CurrencyField, useCurrency } from './CurrencyField';
import type { SectionProps } from './EventForm';
import { FormSection } from './FormSection';
import { buildTicketValues } from './formValues';
import { parsePriceText } from './priceText';
import { TicketTypeCard } from './TicketTypeCard';

const MAX_TICKET_TYPE_COUNT = 30;

export function TicketsSection({ form }: SectionProps) {
  const { t } = useTranslation();
  const { format, ticketTypes } = form.values;
  const currency = useCurrency(form.values);
  const hasPrice = ticketTypes.some(({ price }) => parsePriceText(price, currency) !== 0);

  function addTicketType(): void {
    const ticketType = buildTicketValues(format === 'virtual' ? 'virtual' : 'in_person');
    void form.setFieldValue('ticketTypes', [...ticketTypes, ticketType]);
  }

  return (
    <FormSection title={t('eventSetup.fields.ticketTypes')}>
      <FormTextField
        form={form}
        name="capacity"
        kind="integer"
        icon="users"
        label={
          format === 'hybrid' ? t('eventSetup.venueCapacity') : t('eventSetup.fields.capacity')
        }
        placeholder={t('eventSetup.noLimit')}
        hint={t(`eventSetup.capacityHint.${format}`)}
      />
      {ticketTypes.map((ticketType, index) => (
        <TicketTypeCard
          key={ticketType.id}
          form={form}
          ticketType={ticketType}
          index={index}
          currency={currency}
        />
      ))}
      {ticketTypes.length < MAX_TICKET_TYPE_COUNT && (
        <Button
          label={t('eventSetup.addTicketType')}
          icon="plus"
          variant="outlined"
          onPress={addTicketType}
        />
      )}
      {hasPrice && (
        <>
          <CurrencyField value={currency} onChange={code => form.setFieldValue('currency', code)} />
          <PaymentNotice />
        </>
      )}
    </FormSection>
  );
}

function PaymentNotice() {
  const { t } = useTranslation();
  return (
    usePaymentSettings().data?.isProviderConfigured === false && (
      <Banner
        icon="hand-coins"
        tone="info"
        title={t('eventSetup.noProviderTitle')}
        message={t('eventSetup.noProviderMessage')}
      />
    )
  );
}
