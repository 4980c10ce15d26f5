/** 402 means that the server knows of no subscription. */
export type CloudReply = { status: 200; text: string } | { status: 402 };

/** Each call rejects when the server is out of reach. */
export interface CloudClient {
  chat(text: string): Promise<CloudReply>;
  describe(imageJpeg: Uint8Array): Promise<CloudReply>;
  search(text: string): Promise<CloudReply>;
}
