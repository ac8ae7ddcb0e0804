// This device's settings: display for everyone, and biometric sign-in for a shopper.
import { LANGUAGES } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, GroupLabel, ListRow, Pill, Row, Screen } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { useBiometricSetting } from '@/hooks/useBiometricSignIn';
import { TEXT_SCALES } from '@/theme';
import { PermissionsNotice } from './PermissionsNotice';
import { RouteRow } from './RouteRow';
import { SwitchRow } from './SwitchRow';

const DISPLAY_SETTING_VALUES = {
  textSize: Object.keys(TEXT_SCALES),
  themeMode: ['system', 'light', 'dark'],
  language: ['system', ...LANGUAGES],
};

function DisplaySetting({ name }) {
  const { t } = useTranslation('account', { keyPrefix: `settings.${name}` });
  const { settings, updateSettings } = useTheme();
  return (
    <Card>
      <AppText variant="bodyStrong">{t('title')}</AppText>
      <Row role="radiogroup" aria-label={t('title')} isWrapping>
        {DISPLAY_SETTING_VALUES[name].map((value) => (
          <Pill
            key={value}
            label={t(value)}
            isSelected={settings[name] === value}
            onPress={() => updateSettings({ [name]: value })}
          />
        ))}
      </Row>
    </Card>
  );
}

function BiometricRow() {
  const { t } = useTranslation('auth', { keyPrefix: 'biometric' });
  const { isAvailable, isEnabled, setEnabledAction } = useBiometricSetting();
  const rowProps = { icon: 'finger-print-outline', title: t('title') };
  if (!isAvailable && !isEnabled) return <ListRow {...rowProps} subtitle={t('unavailable')} />;
  return (
    <SwitchRow
      {...rowProps}
      subtitle={t('description')}
      value={isEnabled}
      onChange={setEnabledAction.run}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const { userId } = useSession();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <GroupLabel title={t('settings.display')} />
      {Object.keys(DISPLAY_SETTING_VALUES).map((name) => (
        <DisplaySetting key={name} name={name} />
      ))}
      <GroupLabel title={t('settings.privacy')} />
      <Card isList>
        {userId && (
          <>
            <BiometricRow />
            <RouteRow
              routeName="NotificationSettings"
              icon="notifications-outline"
              title={t('myPage.notificationSettings')}
            />
          </>
        )}
        <ListRow
          icon="shield-checkmark-outline"
          title={t('permissions.title')}
          onPress={() => setIsNoticeOpen(true)}
        />
      </Card>
      {isNoticeOpen && <PermissionsNotice onClose={() => setIsNoticeOpen(false)} />}
    </Screen>
  );
}
