export interface Contact {
  name: string;
  nickname?: string;
  /** Their mobile number, or else their first; undefined when they have none. */
  number?: string;
}

export interface PhoneBook {
  contacts(): Promise<Contact[]>;
  /** Hands the number to the system's dialer, where the owner confirms the call. */
  dial(number: string): Promise<void>;
}
