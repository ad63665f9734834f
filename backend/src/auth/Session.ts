/** An authenticated device. */
export interface Session {
  id: string;
  userId: string;
}
