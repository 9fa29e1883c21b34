import type { TokenStorage } from "../../src/services/storage";

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}
