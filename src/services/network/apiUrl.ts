/** The server's address for a phone. Session tokens travel to it, so only HTTPS will do. */
export function requireSecureApiUrl(address: string | undefined): string {
  if (address && /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(address)) {
    return address.replace(/\/+$/, '');
  }
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the server's HTTPS address, such as https://api.example.com",
  );
}
