// What the app does, in three rows.
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/ui';

const FEATURE_ICONS = {
  log: 'journal-outline',
  pick: 'sparkles-outline',
  privacy: 'lock-closed-outline',
};

export default function WelcomeStep() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
        <Row
          key={feature}
          isLarge
          icon={icon}
          label={t(`onboarding.features.${feature}.title`)}
          hint={t(`onboarding.features.${feature}.message`)}
        />
      ))}
    </RowGroup>
  );
}
