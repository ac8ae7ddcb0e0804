// The interface of adapters/biometricStore.js, with a dialog in place of the phone's prompt.
import { getDeviceSettings } from './deviceSettings';

const STORAGE_KEY = 'showcart-dev:biometricToken';

const BUTTON_STYLE = 'min-height: 48px; border: 0; border-radius: 12px; font: inherit';
const DIALOG_STYLE = 'width: 220px; padding: 24px; border: 0; border-radius: 20px';
const DIALOG_HTML = `
  <form method="dialog" style="display: grid; gap: 10px; font: 15px system-ui; text-align: center">
    <strong></strong>
    <span>A phone shows its own fingerprint or face prompt here.</span>
    <button value="scan" style="${BUTTON_STYLE}; background: #12101c; color: #fff">
      Touch the sensor
    </button>
    <button value="cancel" style="${BUTTON_STYLE}"></button>
  </form>`;

/** Resolves to true if the simulated sensor was touched. */
function showPrompt({ promptMessage, cancelLabel }) {
  const dialog = document.createElement('dialog');
  Object.assign(dialog, { innerHTML: DIALOG_HTML, style: DIALOG_STYLE, ariaLabel: promptMessage });
  dialog.querySelector('strong').textContent = promptMessage;
  dialog.querySelector('[value=cancel]').textContent = cancelLabel;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'scan');
    });
  });
}

/** Resolves to the failure of a simulated check, or null if it passes. */
async function runCheck(prompt) {
  if (getDeviceSettings().isBiometricsRefused) return 'failed';
  if (!(await showPrompt(prompt))) return 'cancelled';
  return getDeviceSettings().isBiometricCheckFailing ? 'failed' : null;
}

export const browserBiometricStore = {
  isAvailable: async () => true,

  async saveToken(refreshToken, prompt) {
    if (await runCheck(prompt)) return false;
    const { biometricEnrollmentId } = getDeviceSettings();
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ refreshToken, biometricEnrollmentId }));
    return true;
  },

  async readToken(prompt) {
    const item = JSON.parse(localStorage.getItem(STORAGE_KEY));
    if (item?.biometricEnrollmentId !== getDeviceSettings().biometricEnrollmentId) {
      return { failure: 'invalidated' };
    }
    const failure = await runCheck(prompt);
    return failure ? { failure } : { refreshToken: item.refreshToken };
  },

  removeToken: async () => localStorage.removeItem(STORAGE_KEY),
};
