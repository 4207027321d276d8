/** Fails a native release build unless EXPO_PUBLIC_API_URL is an HTTPS address. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!/^https:\/\/[^\s?#]+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
  console.error(
    `A release build requires EXPO_PUBLIC_API_URL to be the https:// address of the feedback API, received "${apiUrl}".`,
  );
  process.exitCode = 1;
}
