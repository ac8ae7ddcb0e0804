// The app's settings, from the EXPO_PUBLIC_ variables that .env.example describes.

// Expo inlines a variable only where the source spells out `process.env.NAME`.
function readVariables() {
  return {
    FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    SELLER_NAME: process.env.EXPO_PUBLIC_SELLER_NAME,
    SELLER_REPRESENTATIVE: process.env.EXPO_PUBLIC_SELLER_REPRESENTATIVE,
    SELLER_REGISTRATION_NUMBER: process.env.EXPO_PUBLIC_SELLER_REGISTRATION_NUMBER,
    SELLER_MAIL_ORDER_NUMBER: process.env.EXPO_PUBLIC_SELLER_MAIL_ORDER_NUMBER,
    SELLER_ADDRESS: process.env.EXPO_PUBLIC_SELLER_ADDRESS,
    SUPPORT_PHONE: process.env.EXPO_PUBLIC_SUPPORT_PHONE,
    SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    OIDC_NAME: process.env.EXPO_PUBLIC_OIDC_NAME,
    OIDC_PROVIDER_ID: process.env.EXPO_PUBLIC_OIDC_PROVIDER_ID,
    OIDC_ISSUER: process.env.EXPO_PUBLIC_OIDC_ISSUER,
    OIDC_CLIENT_ID: process.env.EXPO_PUBLIC_OIDC_CLIENT_ID,
  };
}

/** Returns `{ config, missingVariables }`. The OIDC variables are set together or not at all. */
export function readAppConfig() {
  const variables = readVariables();
  const names = Object.keys(variables);
  const hasProvider = names.some((name) => name.startsWith('OIDC_') && variables[name]);
  const missingVariables = names
    .filter((name) => !variables[name] && (hasProvider || !name.startsWith('OIDC_')))
    .map((name) => `EXPO_PUBLIC_${name}`);

  const firebase = {
    apiKey: variables.FIREBASE_API_KEY,
    projectId: variables.FIREBASE_PROJECT_ID,
    appId: variables.FIREBASE_APP_ID,
  };
  const seller = {
    name: variables.SELLER_NAME,
    representative: variables.SELLER_REPRESENTATIVE,
    registrationNumber: variables.SELLER_REGISTRATION_NUMBER,
    mailOrderNumber: variables.SELLER_MAIL_ORDER_NUMBER,
    address: variables.SELLER_ADDRESS,
    supportPhone: variables.SUPPORT_PHONE,
    supportEmail: variables.SUPPORT_EMAIL,
    termsUrl: variables.TERMS_URL,
    privacyUrl: variables.PRIVACY_URL,
  };
  const oidc = {
    name: variables.OIDC_NAME,
    providerId: variables.OIDC_PROVIDER_ID,
    issuer: variables.OIDC_ISSUER,
    clientId: variables.OIDC_CLIENT_ID,
  };
  return { config: { firebase, seller, oidc: hasProvider ? oidc : null }, missingVariables };
}
