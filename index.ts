// First, so that node-forge finds a secure random source when it loads.
import '@/native/install-crypto';

import { z } from 'zod';

import { registerApp } from '@/bootstrap/register-app';
import { createCrashReporter } from '@/native/crash-reporter';
import { createNativeAdapters } from '@/native/native-adapters';
import { createApiBillingService } from '@/services/billing/api-billing-service';

const buildSettingsSchema = z.object({
  apiUrl: z.url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be an https URL' }),
  bugsnagApiKey: z.string().optional(),
});

const { apiUrl, bugsnagApiKey } = buildSettingsSchema.parse({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
});

registerApp({
  ...createNativeAdapters(apiUrl, createCrashReporter(bugsnagApiKey)),
  createBillingService: createApiBillingService,
});
