import React from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportMapping, ImportResult } from '../../api/imports';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useEvent } from '../../navigation/EventContext';
import { MappingRow } from './MappingRow';

interface TicketMappingProps {
  result: ImportResult;
  mapping: ImportMapping;
  onChange(mapping: ImportMapping): void;
}

/** Maps the file's ticket names to the event's ticket types. */
export function TicketMapping({ result, mapping, onChange }: TicketMappingProps) {
  const { t } = useTranslation();
  const options = useEvent().ticketTypes.map(({ id, name }) => ({ value: id, label: name }));
  const { ticketTypeMapping = [], defaultTicketTypeId = result.defaultTicketTypeId } = mapping;
  const hasNames = result.ticketNames.length > 0;

  function mapName(name: string, ticketTypeId: string): void {
    const otherItems = ticketTypeMapping.filter(item => item.name !== name);
    onChange({ ...mapping, ticketTypeMapping: [...otherItems, { name, ticketTypeId }] });
  }

  return (
    <Section title={t('attendeeImport.ticketsTitle')}>
      <Card isList>
        {result.ticketNames.map(({ name, rowCount, ticketTypeId }) => (
          <MappingRow
            key={name}
            source={name}
            detail={t('attendeeImport.rowCount', { count: rowCount })}
            options={options}
            value={
              ticketTypeMapping.find(item => item.name === name)?.ticketTypeId ??
              ticketTypeId ??
              defaultTicketTypeId
            }
            onChange={id => mapName(name, id)}
            isLast={false}
          />
        ))}
        <MappingRow
          source={t(hasNames ? 'attendeeImport.otherRows' : 'attendeeImport.allRows')}
          detail={t('attendeeImport.defaultTicket')}
          options={options}
          value={defaultTicketTypeId}
          onChange={id => onChange({ ...mapping, defaultTicketTypeId: id })}
          isLast
        />
      </Card>
    </Section>
  );
}
