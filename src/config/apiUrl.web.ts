/** The server's address, fixed at build time. By default it is the server that served the page. */
export const API_URL: string | null = process.env.EXPO_PUBLIC_API_URL || location.origin;
