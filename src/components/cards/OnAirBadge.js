import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

export function OnAirBadge({ style }) {
  const { t } = useTranslation();
  return <Badge tone="onAirSolid" icon="ellipse" label={t('onAir')} style={style} />;
}
