import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../backend/openapi.json',
  // The directory also holds cities.json, which the server writes.
  output: { path: 'src/api/generated', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    { name: '@hey-api/sdk', auth: false },
    '@tanstack/react-query',
    { name: 'zod', requests: false, responses: false, dates: { offset: true } },
  ],
});
