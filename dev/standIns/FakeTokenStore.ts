import type { Tokens, TokenStore } from '../../src/services/TokenStore';
import { createMemoryStorage, type BackingStorage } from './memoryStorage';

export class FakeTokenStore implements TokenStore {
  constructor(private readonly backingStorage: BackingStorage = createMemoryStorage()) {}

  async loadTokens(): Promise<Tokens | null> {
    const { tokens } = await this.backingStorage.getMany(['tokens']);
    return tokens === null ? null : JSON.parse(tokens);
  }

  saveTokens(tokens: Tokens): Promise<void> {
    return this.backingStorage.setMany({ tokens: JSON.stringify(tokens) });
  }

  clearTokens(): Promise<void> {
    return this.backingStorage.removeMany(['tokens']);
  }
}
