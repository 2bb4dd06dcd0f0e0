/** What the app store says that its user has bought. */
export interface Entitlement {
  premiumUntil: string | null;
  /** The proof of purchase. Premium starts only once the server has checked it. */
  receipt: string | null;
}

/** An app store's billing. A store build implements it and passes it in `index.ts`. */
export interface Billing {
  /** Must not prompt the user: it is called in the background to detect renewals. */
  getEntitlement(): Promise<Entitlement>;
  /** Resolves without a receipt if the user cancels. */
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
