import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Speaker } from '../../api/agenda';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { PickerField } from '../../components/form/PickerField';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/theme';
import { SpeakerAvatar } from './SpeakerAvatar';

const MAX_SELECTED_COUNT = 12;

interface SpeakerPickerProps {
  speakers: Speaker[];
  selectedIds: string[];
  onChange(speakerIds: string[]): void;
  onAddSpeaker(): void;
}

export function SpeakerPicker({
  speakers,
  selectedIds,
  onChange,
  onAddSpeaker,
}: SpeakerPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedNames = speakers.filter(({ id }) => selectedIds.includes(id)).map(s => s.name);
  const isFull = selectedIds.length >= MAX_SELECTED_COUNT;

  function addSpeaker(): void {
    setIsOpen(false);
    onAddSpeaker();
  }

  function renderSpeaker(speaker: Speaker, index: number) {
    const isSelected = selectedIds.includes(speaker.id);
    const otherIds = selectedIds.filter(id => id !== speaker.id);
    return (
      <Touchable
        key={speaker.id}
        role="checkbox"
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        onPress={() => onChange(isSelected ? otherIds : [...otherIds, speaker.id])}
      >
        <ListRow
          title={speaker.name}
          subtitle={speaker.headline}
          leading={<SpeakerAvatar speaker={speaker} />}
          trailing={
            <Icon
              name={isSelected ? 'circle-check' : 'circle'}
              size={24}
              color={isSelected ? colors.accentText : colors.inputBorder}
            />
          }
          isLast={index === speakers.length - 1}
        />
      </Touchable>
    );
  }

  return (
    <>
      <PickerField
        label={t('agenda.tabs.speakers')}
        icon="mic"
        valueText={selectedNames.join(', ') || undefined}
        placeholder={t(speakers.length > 0 ? 'agenda.chooseSpeakers' : 'agenda.add.speakers')}
        hint={isFull ? t('agenda.speakerLimit', { limit: MAX_SELECTED_COUNT }) : undefined}
        onPress={speakers.length > 0 ? () => setIsOpen(true) : onAddSpeaker}
      />
      {isOpen && (
        <Sheet
          title={t('agenda.tabs.speakers')}
          onClose={() => setIsOpen(false)}
          footer={
            <ButtonRow>
              <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
              <Button
                label={t('agenda.newSpeaker')}
                icon="plus"
                variant="outlined"
                isDisabled={isFull}
                onPress={addSpeaker}
              />
            </ButtonRow>
          }
        >
          <View>{speakers.map(renderSpeaker)}</View>
        </Sheet>
      )}
    </>
  );
}
