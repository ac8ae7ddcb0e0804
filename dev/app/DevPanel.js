// Controls for what the browser's stand-ins simulate, so that every fallback can be seen.
import { useState } from 'react';
import { getDeviceSettings, updateDeviceSettings } from '../adapters/deviceSettings';
import { buildAddresses } from '../addresses';

const SWITCH_LABELS = {
  isContactsRefused: 'Refuse contacts',
  isPhotosRefused: 'Refuse photos',
  isCameraRefused: 'Refuse the camera',
  isNotificationsRefused: 'Refuse notifications',
  isBiometricsRefused: 'Refuse biometrics',
  isBiometricCheckFailing: 'Fail biometric checks',
  isUploadFailing: 'Fail uploads',
};

export function DevPanel({ style }) {
  const [settings, setSettings] = useState(getDeviceSettings);
  const { urls } = buildAddresses(window.location.hostname, Number(window.location.port));
  const { biometricEnrollmentId } = settings;

  function changeSettings(changes) {
    updateDeviceSettings(changes);
    setSettings(getDeviceSettings());
  }

  return (
    <aside aria-label="Dev panel" style={{ ...styles.panel, ...style }}>
      <a href={`${urls.standIns}/outbox`} target="outbox" style={styles.link}>
        Sign-in codes
      </a>
      <a href={urls.backoffice} target="backoffice" style={styles.link}>
        Back office
      </a>
      <details>
        <summary style={styles.summary}>Simulate</summary>
        {Object.entries(SWITCH_LABELS).map(([name, label]) => (
          <label key={name} style={styles.option}>
            <input
              type="checkbox"
              checked={settings[name]}
              onChange={(event) => changeSettings({ [name]: event.target.checked })}
            />
            {label}
          </label>
        ))}
        <button
          style={styles.button}
          onClick={() => changeSettings({ biometricEnrollmentId: biometricEnrollmentId + 1 })}
        >
          Add a fingerprint ({biometricEnrollmentId})
        </button>
      </details>
    </aside>
  );
}

const styles = {
  panel: { display: 'grid', gap: 12, color: '#3B3948', font: '13px system-ui, sans-serif' },
  link: { color: 'inherit', fontWeight: 600 },
  summary: { marginBottom: 8, fontWeight: 600, cursor: 'pointer' },
  option: { display: 'flex', alignItems: 'center', gap: 6, minHeight: 28 },
  button: { marginTop: 8, padding: '8px 12px', border: 0, borderRadius: 8, font: 'inherit' },
};
