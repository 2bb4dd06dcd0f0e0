import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isUnresolvedLine, isWeighedLine, type FoodLine } from '@/domain/recipes/foodLine';
import { formatLineFlag, quoteLine } from '@/locales/formatLines';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable, type PressHandler } from '../Touchable';
import { FoodSummary } from './FoodRow';

interface FoodLineRowProps {
  line: FoodLine;
  /** Opens the line for correction. Omit it for a read-only row. */
  onPress?: PressHandler;
  /** A control beside the row, which replaces the edit icon. */
  trailing?: ReactNode;
}

const CONTENT_CLASSES = 'flex-1 flex-row items-center gap-2 py-2.5';

function LineFlag({ line }: { line: FoodLine }): ReactNode {
  const flag = formatLineFlag(line);
  if (!flag) return null;
  const isError = isUnresolvedLine(line);
  const color = isError ? 'error' : 'text';
  return (
    <View
      className={`mt-1 max-w-full flex-row items-center gap-1.5 self-start rounded-field py-1 pl-2 pr-3 ${isError ? 'bg-errorFill' : 'bg-raised'}`}
    >
      <Icon
        name={isError ? 'alert-circle-outline' : 'help-circle-outline'}
        color={color}
        size={16}
      />
      <Text variant="label" color={color} className="shrink">
        {flag}
      </Text>
    </View>
  );
}

const LineContent = memo(function LineContent({ line }: { line: FoodLine }): ReactNode {
  if (line.status === 'heading') {
    return (
      <Text variant="overline" color="textMuted" className="flex-1">
        {line.text}
      </Text>
    );
  }
  return (
    <View className="flex-1 gap-0.5">
      <Text color="textSecondary">{quoteLine(line)}</Text>
      {line.status === 'unweighed' && <Text variant="item">{line.food.name}</Text>}
      {isWeighedLine(line) && <FoodSummary food={line.food} amount={line.amount} />}
      <LineFlag line={line} />
    </View>
  );
});

/** A typed line above what it was read as. It has a top hairline and no side padding. */
export function FoodLineRow({ line, onPress, trailing }: FoodLineRowProps): ReactNode {
  return (
    <View className="flex-row items-center border-t border-hairline">
      {onPress && line.status !== 'heading' ? (
        <Touchable onPress={onPress} className={`${CONTENT_CLASSES} web:-outline-offset-2`}>
          <LineContent line={line} />
          {!trailing && <Icon name="pencil-outline" color="textMuted" size={20} />}
        </Touchable>
      ) : (
        <View accessible className={CONTENT_CLASSES}>
          <LineContent line={line} />
        </View>
      )}
      {trailing}
    </View>
  );
}
