// How many entities of each kind a file will add.
import { useTranslation } from 'react-i18next';
import { Notice, Row, RowGroup, Text } from '../../components/ui';
import { useFormatters } from '../../i18n/FormattersContext';

const KINDS = [
  { name: 'drinks', icon: 'wine-outline', labelKey: 'stats.drinks' },
  { name: 'tastings', icon: 'journal-outline', labelKey: 'stats.tastings' },
  { name: 'photos', icon: 'image-outline', labelKey: 'transfer.photos' },
  { name: 'wishlist', icon: 'bookmark-outline', labelKey: 'tabs.wishlist' },
  { name: 'collections', icon: 'albums-outline', labelKey: 'collections.custom' },
  { name: 'tags', icon: 'pricetag-outline', labelKey: 'fields.tags' },
  { name: 'picks', icon: 'sparkles-outline', labelKey: 'pick.pastPicks' },
];

export function hasAdditions(additions) {
  return Object.values(additions).some((entities) => entities.length > 0);
}

/** `additions` holds an array for any of the kinds above. */
export default function AdditionCounts({ additions, footnote }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (!hasAdditions(additions)) {
    return (
      <Notice icon="information-circle-outline" title={footnote || t('transfer.nothingNew')} />
    );
  }
  return (
    <RowGroup title={t('transfer.additions')} footnote={footnote}>
      {KINDS.filter(({ name }) => additions[name]?.length > 0).map(({ name, icon, labelKey }) => {
        const countText = formatNumber(additions[name].length);
        return (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={`${t(labelKey)}: ${countText}`}
            icon={icon}
            label={t(labelKey)}
            trailing={<Text variant="score">{countText}</Text>}
          />
        );
      })}
    </RowGroup>
  );
}
