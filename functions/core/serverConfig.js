// The server configuration: one JSON secret with the addresses and keys of the outside services.
import { object, string, ValidationError } from 'yup';

export const SERVER_CONFIG_NAME = 'SHOWCART_SERVER_CONFIG';

const MIN_KEY_LENGTH = 32;

const requiredText = string().required();

function hasCurrentPinKey(pinKeys, { parent }) {
  return pinKeys[parent.currentPinVersion]?.length >= MIN_KEY_LENGTH;
}

const serverConfigSchema = object({
  gateway: object({ baseUrl: requiredText, apiKey: requiredText, webhookSecret: requiredText }),
  mail: object({ smtpUrl: requiredText, from: requiredText }),
  sms: object({ relayUrl: requiredText, apiKey: requiredText }).default(undefined),
  media: object({
    endpoint: requiredText,
    region: requiredText,
    bucket: requiredText,
    accessKeyId: requiredText,
    secretAccessKey: requiredText,
    publicBaseUrl: requiredText,
  }).default(undefined),
  keys: object({
    signInCode: requiredText.min(MIN_KEY_LENGTH),
    currentPinVersion: requiredText,
    pin: object().default({}).test(hasCurrentPinKey),
  }),
});

/** Throws an error that names each missing or invalid field, and never its value. */
export function parseServerConfig(json) {
  try {
    return serverConfigSchema.validateSync(JSON.parse(json || '{}'), { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) {
      throw new Error(`${SERVER_CONFIG_NAME} is not valid JSON`);
    }
    const paths = new Set(error.inner.map(({ path }) => path));
    throw new Error(
      `${SERVER_CONFIG_NAME} has missing or invalid fields: ${[...paths].join(', ')}`,
    );
  }
}
