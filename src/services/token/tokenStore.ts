/** Holds the session token. `read` rejects while the keychain is locked, which is no sign-out. */
export interface TokenStore {
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}
