export interface Billing {
  getProduct(): Promise<{ price: string }>;
}
