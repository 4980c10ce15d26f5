export interface Entitlement {
  status: 'none' | 'active' | 'expired' | 'unknown';
  expiresAt: string | null;
}

/** The app store's billing. Each call rejects when the store is out of reach. */
export interface Billing {
  /** The monthly price, as the store writes it: "£2.99". */
  getPrice(): Promise<string>;
  purchase(installId: string): Promise<Entitlement | 'refused'>;
  restore(installId: string): Promise<Entitlement | 'refused'>;
  status(installId: string): Promise<Entitlement | 'refused'>;
}
