import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/fields/ChipGroup';
import { FieldFrame, getFieldBoxClasses } from '@/components/fields/FieldFrame';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LipidResult } from '@/domain/health/lipidResult';
import { formatDay } from '@/locales/formatDay';

interface PanelField {
  label: string;
  /** Shown above the list of `panels`. */
  prompt: string;
  /** Oldest first. */
  panels: readonly LipidResult[];
  selected: LipidResult;
  onSelect(id: string): void;
}

interface PanelButtonProps {
  field: PanelField;
  isExpanded: boolean;
  onPress(): void;
}

function PanelButton({ field, isExpanded, onPress }: PanelButtonProps): ReactNode {
  const date = formatDay(field.selected.date);
  return (
    <FieldFrame label={field.label} className="grow">
      <Touchable
        aria-label={`${field.label}: ${date}`}
        aria-expanded={isExpanded}
        className={getFieldBoxClasses(undefined, isExpanded)}
        onPress={onPress}
      >
        <Text variant="item" className="grow">
          {date}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
    </FieldFrame>
  );
}

/** A row of `fields`. Pressing one lists its panels beneath the row, newest first. */
export function PanelPicker({ fields }: { fields: readonly PanelField[] }): ReactNode {
  const [expandedLabel, setExpandedLabel] = useState<string | null>(null);
  const expandedField = fields.find(({ label }) => label === expandedLabel);
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {fields.map((field) => (
          <PanelButton
            key={field.label}
            field={field}
            isExpanded={field === expandedField}
            onPress={() => setExpandedLabel(field === expandedField ? null : field.label)}
          />
        ))}
      </View>
      {expandedField && (
        <FieldFrame label={expandedField.prompt}>
          <ChipGroup
            label={expandedField.prompt}
            choices={expandedField.panels
              .map(({ id, date }) => ({ value: id, label: formatDay(date) }))
              .reverse()}
            value={expandedField.selected.id}
            onChange={expandedField.onSelect}
          />
        </FieldFrame>
      )}
    </>
  );
}
