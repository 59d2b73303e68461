import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 4000;

/** A development build finds the API on the computer that runs Metro. A release build must be given its address. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return new URL(configuredUrl).origin;
  }

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) {
    throw new Error('EXPO_PUBLIC_API_URL is required in a build that does not load from Metro');
  }
  return `http://${new URL(`http://${metroAddress}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
