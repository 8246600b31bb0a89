export interface PushGateway {
  getToken(): Promise<string | null>;
}
