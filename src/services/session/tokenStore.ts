/** Holds the session token and presents it to the server. */
export interface TokenStore {
  getRequestHeaders(): Promise<Record<string, string>>;
  /** null deletes the stored token. */
  saveToken(token: string | null): Promise<void>;
}
