import type { ReactElement } from 'react';
import { formatBytes } from '../../common';
import { ListGroup, ListRow, useColors } from '../../design';
import { sumSizeBytes, type StarterChoice } from '../../models';
import { FitWarning } from './FitWarning';

const TIERS = {
  fastest: { title: 'Fastest', icon: 'flash-outline' },
  balanced: { title: 'Balanced', icon: 'chat-outline' },
  smartest: { title: 'Smartest', icon: 'school-outline' },
} as const;

interface StarterChoiceRowProps {
  choice: StarterChoice;
  isSelected: boolean;
  onPress(): void;
}

export function StarterChoiceRow({
  choice,
  isSelected,
  onPress,
}: StarterChoiceRowProps): ReactElement {
  const { accent } = useColors();
  const { tier, entries, fitsDevice } = choice;
  return (
    <ListGroup style={isSelected && { borderColor: accent }}>
      <ListRow
        {...TIERS[tier]}
        tone={isSelected ? 'accent' : 'textSecondary'}
        subtitle={`${entries[0].name} with memory · ${formatBytes(sumSizeBytes(entries))}`}
        isSelected={isSelected}
        onPress={onPress}
      >
        {!fitsDevice && <FitWarning />}
      </ListRow>
    </ListGroup>
  );
}
