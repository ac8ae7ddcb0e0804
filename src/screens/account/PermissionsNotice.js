// The notice of required and optional access that Korean law asks for. It requests nothing.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, GroupLabel, ListRow, Sheet } from '@/components';

const PERMISSION_ICONS = {
  required: { device: 'phone-portrait-outline' },
  optional: {
    notifications: 'notifications-outline',
    media: 'camera-outline',
    contacts: 'people-outline',
    biometrics: 'finger-print-outline',
  },
};

export function PermissionsNotice({ onClose }) {
  const { t } = useTranslation('account');
  return (
    <Sheet title={t('permissions.title')} onClose={onClose}>
      <View>
        {Object.entries(PERMISSION_ICONS).map(([group, icons]) => (
          <View key={group}>
            <GroupLabel title={t(`permissions.${group}`)} />
            {Object.entries(icons).map(([name, icon]) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`permissions.${name}.title`)}
                subtitle={t(`permissions.${name}.purpose`)}
              />
            ))}
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('permissions.note')}
      </AppText>
      <Button label={t('common:continue')} onPress={onClose} />
    </Sheet>
  );
}
