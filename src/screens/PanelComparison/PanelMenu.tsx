import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';

import { FieldFrame, getFieldBoxClasses } from '@/components/fields/FieldFrame';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LipidResult } from '@/domain/health/lipidResult';
import { formatDay } from '@/locales/formatDay';

interface PanelMenuProps {
  label: string;
  /** Oldest first. */
  panels: readonly LipidResult[];
  selected: LipidResult;
  onSelect(id: string): void;
}

export function PanelMenu({ label, panels, selected, onSelect }: PanelMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectPanel(id: string): void {
    setIsOpen(false);
    onSelect(id);
  }

  const anchor = (
    <Touchable
      aria-label={`${label}: ${formatDay(selected.date)}`}
      aria-expanded={isOpen}
      className={getFieldBoxClasses(undefined, isOpen)}
      onPress={() => setIsOpen(true)}
    >
      <Text variant="item" className="grow">
        {formatDay(selected.date)}
      </Text>
      <Icon name="chevron-down" size={20} />
    </Touchable>
  );

  return (
    <FieldFrame label={label} className="grow">
      <Menu
        visible={isOpen}
        anchor={anchor}
        anchorPosition="bottom"
        onDismiss={() => setIsOpen(false)}
      >
        <View role="menu" aria-label={label}>
          {[...panels].reverse().map(({ id, date }) => (
            <Menu.Item
              key={id}
              title={formatDay(date)}
              trailingIcon={id === selected.id ? () => <Icon name="check" /> : undefined}
              onPress={() => selectPanel(id)}
            />
          ))}
        </View>
      </Menu>
    </FieldFrame>
  );
}
