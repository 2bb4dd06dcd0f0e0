/** The server's address, fixed at build time. A build without one has no accounts. */
export const API_URL: string | null = process.env.EXPO_PUBLIC_API_URL || null;
