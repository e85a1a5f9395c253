import { useState, type ReactElement } from 'react';
import { formatBytes } from '../../../common';
import { Button, ListGroup, ListRow, Text } from '../../../design';
import { exceedsDeviceMemory, type HubOffer } from '../../../models';
import { useRuntime } from '../../../state';
import { FitWarning } from '../FitWarning';

const COLLAPSED_COUNT = 4;

interface HubOfferListProps {
  /** Not empty. */
  offers: HubOffer[];
  onDownload(offer: HubOffer): void;
}

export function HubOfferList({ offers, onDownload }: HubOfferListProps): ReactElement {
  const { totalMemoryBytes } = useRuntime();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOffers = isExpanded ? offers : offers.slice(0, COLLAPSED_COUNT);
  const selectedOffer = offers[selectedIndex];
  return (
    <>
      <ListGroup role="radiogroup" aria-label="Versions">
        {visibleOffers.map((offer, index) => (
          <ListRow
            key={index}
            title={[offer.quant, formatBytes(offer.sizeBytes)].filter(Boolean).join(' · ')}
            subtitle={offer.fileNames.join(', ')}
            subtitleLineCount={2}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          >
            {offer.isRecommended && (
              <Text variant="small" font="medium" color="accent">
                Recommended for this phone
              </Text>
            )}
            {exceedsDeviceMemory(offer.sizeBytes, totalMemoryBytes) && <FitWarning />}
          </ListRow>
        ))}
      </ListGroup>
      {visibleOffers.length < offers.length && (
        <Button
          isCompact
          variant="link"
          label={`Show all ${offers.length} versions`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Button
        label={`Download ${formatBytes(selectedOffer.sizeBytes)}`}
        icon="download"
        onPress={() => onDownload(selectedOffer)}
      />
    </>
  );
}
