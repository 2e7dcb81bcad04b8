// Runs after `npm ci`. Writes the ignored files in assets/generated and public/generated.
import { cpSync, mkdirSync } from 'node:fs';

async function generateAssets(): Promise<void> {
  mkdirSync('assets/generated', { recursive: true });
  mkdirSync('public/generated', { recursive: true });
  // Expo serves only the public directory beside the entry's package.json.
  cpSync('public', 'dev/public', { recursive: true });
}

void generateAssets();
