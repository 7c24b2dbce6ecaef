import type { Report } from '@wildfire-map/core/privacy/report';

type ReportOf<Kind> = Extract<Report, { kind: Kind }>;

export const REPORT_BASE = {
  sequence: 1,
  day: '2026-08-14',
  count: 1,
  appVersion: '1.0.0',
  os: 'android',
  osVersion: 35,
} as const;

export const usageReport = (fields: Partial<ReportOf<'usage'>> = {}): Report => ({
  ...REPORT_BASE,
  kind: 'usage',
  event: 'appOpened',
  ...fields,
});

export const crashReport = (fields: Partial<ReportOf<'crash'>> = {}): Report => ({
  ...REPORT_BASE,
  kind: 'crash',
  origin: 'screen',
  name: 'TypeError',
  message: 'undefined is not a function',
  stack: ['drawSheet:1:4410'],
  ...fields,
});
